import { useIsFocused } from 'expo-router';
import { type ReactNode, use, useEffect } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { createThemedStyles } from '@/context/ThemeContext';

import { FooterHeightContext } from './ToastProvider';
import { usePageLayout } from './use-page-layout';

type Props = { height: number; onHeightChange: (height: number) => void; children: ReactNode };

const FOOTER_PADDING = 12;

/** The buttons at the bottom of a `Page`. They stay above the keyboard and below any toast. */
export function PageFooter({ height, onHeightChange, children }: Props): ReactNode {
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
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: { gap: 8, paddingTop: FOOTER_PADDING, backgroundColor: colors.background },
}));
