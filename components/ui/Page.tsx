import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { TAB_BAR_HEIGHT } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

import { HeroScrollView } from './HeroScrollView';
import { PageFooter } from './PageFooter';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { usePageLayout } from './use-page-layout';

type Props = PageHeaderProps & {
  children: ReactNode;
  /**
   * `scroll` is a scrolling column; `form` also keeps the focused field above the keyboard;
   * `list` holds a virtualized list, which scrolls itself; `fixed` is a full-height layout.
   */
  body?: 'scroll' | 'form' | 'list' | 'fixed';
  /** A full-width picture that starts behind the header and scrolls with a `scroll` body. */
  hero?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
};

const CONTENT_END_PADDING = 24;
/** The space between a focused field and the footer, for the field's error and the footer's fade. */
const FIELD_CLEARANCE = 44;

/** The frame of a screen: header, body and footer, clear of system bars and the tab bar. */
export function Page({
  children,
  body = 'scroll',
  hero,
  footer,
  ...headerProps
}: Props): ReactNode {
  const styles = useStyles();
  const { columnStyle, bottomInset } = usePageLayout();
  const [footerHeight, setFooterHeight] = useState(0);

  const tabBarHeight = headerProps.variant === 'tab' ? TAB_BAR_HEIGHT : 0;
  const paddingBottom = CONTENT_END_PADDING + (footer ? 0 : bottomInset + tabBarHeight);
  const header = <PageHeader {...headerProps} />;
  const scrollProps = {
    contentContainerStyle: styles.scrollContent,
    keyboardShouldPersistTaps: 'handled' as const,
    showsVerticalScrollIndicator: false,
    children: <View style={[styles.column, columnStyle, { paddingBottom }]}>{children}</View>,
  };

  return (
    <View style={styles.page}>
      {hero ? <HeroScrollView header={header} hero={hero} {...scrollProps} /> : header}
      {body === 'scroll' && !hero && <ScrollView {...scrollProps} />}
      {body === 'form' && (
        <KeyboardAwareScrollView bottomOffset={footerHeight + FIELD_CLEARANCE} {...scrollProps} />
      )}
      {(body === 'list' || body === 'fixed') && (
        <View style={[styles.fixedColumn, columnStyle]}>{children}</View>
      )}
      {footer ? (
        <PageFooter
          hasFade={body !== 'fixed'}
          height={footerHeight}
          onHeightChange={setFooterHeight}
        >
          {footer}
        </PageFooter>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1 },
  column: { flexGrow: 1, gap: 12, paddingTop: 4 },
  fixedColumn: { flex: 1, gap: 12, paddingTop: 4 },
}));
