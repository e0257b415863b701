import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { goBack } from './navigation';
import { usePageLayout } from './use-page-layout';

export type PageHeaderProps = {
  /** `tab` and `root` have a large title; `pushed` has a Back button; `modal` has a Close button. */
  variant?: 'tab' | 'root' | 'pushed' | 'modal';
  title?: string;
  actions?: ReactNode;
  onBack?: () => void;
};

export function PageHeader({
  variant = 'pushed',
  title,
  actions,
  onBack = goBack,
}: PageHeaderProps): ReactNode {
  const { columnStyle, topInset } = usePageLayout();
  const hasLargeTitle = variant === 'tab' || variant === 'root';
  return (
    <View style={[styles.header, columnStyle, { paddingTop: topInset }]}>
      {variant === 'pushed' && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
      {variant === 'modal' && <IconButton icon={X} label="Close" onPress={onBack} />}
      <View style={styles.title}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant={hasLargeTitle ? 'title' : 'headline'}
            isCentered={!hasLargeTitle}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingBottom: 12 },
  title: { flex: 1 },
  actions: { flexDirection: 'row', gap: 8, minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
});
