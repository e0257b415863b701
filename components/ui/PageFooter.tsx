import { useIsFocused } from 'expo-router';
import { type ReactNode, use, useEffect } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { createThemedStyles } from '@/context/ThemeContext';

import { EdgeFade } from './EdgeFade';
import { FooterHeightContext } from './ToastProvider';
import { usePageLayout } from './use-page-layout';

type Props = {
  /** Fades the content that scrolls under the footer. */
  hasFade: boolean;
  height: number;
  onHeightChange: (height: number) => void;
  children: ReactNode;
};

const FOOTER_PADDING = 12;
const FOOTER_FADE_HEIGHT = 20;

/** The buttons at the bottom of a `Page`. They stay above the keyboard and below any toast. */
export function PageFooter({ hasFade, height, onHeightChange, children }: Props): ReactNode {
  const styles = useStyles();
  const { columnStyle, bottomInset } = usePageLayout();
  const reportFooterHeight = use(FooterHeightContext);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return undefined;
    reportFooterHeight?.(height);
    return () => reportFooterHeight?.(0);
  }, [isFocused, height, reportFooterHeight]);

  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset - FOOTER_PADDING }}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.footer, columnStyle, { paddingBottom: bottomInset }]}
    >
      {hasFade && <EdgeFade style={{ top: -FOOTER_FADE_HEIGHT, height: FOOTER_FADE_HEIGHT }} />}
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: { gap: 8, paddingTop: FOOTER_PADDING, backgroundColor: colors.background },
}));
