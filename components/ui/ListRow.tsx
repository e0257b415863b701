import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BUTTON_HEIGHT } from '@/constants/layout';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { usePageLayout } from './use-page-layout';

type Props = {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: LucideIcon;
  /** Shown in place of `icon`. */
  leading?: ReactNode;
  /** Shown in place of the chevron; null shows nothing. */
  trailing?: ReactNode;
  /** Puts `trailing` below the title, in a row without `onPress`. */
  isStacked?: boolean;
  onPress?: () => void;
  isDestructive?: boolean;
  /** Makes the row a radio button or a switch, together with `isChecked`. */
  role?: 'button' | 'radio' | 'switch' | 'checkbox';
  isChecked?: boolean;
};

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  isStacked,
  onPress,
  isDestructive,
  role = 'button',
  isChecked,
}: Props): ReactNode {
  const { isNarrow } = usePageLayout();
  const hasChevron = trailing === undefined && onPress !== undefined && !isDestructive;
  const rowStyle = [styles.row, isNarrow && styles.narrowRow];
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'textSecondary'} />}
      <View style={!isStacked && styles.text}>
        <AppText
          variant={isNarrow ? 'callout' : 'body'}
          weight="medium"
          color={isDestructive ? 'danger' : 'text'}
          style={styles.line}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary" style={styles.line}>
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText
          variant={isNarrow ? 'caption' : 'callout'}
          weight="medium"
          color="textSecondary"
          numberOfLines={2}
          style={styles.value}
        >
          {value}
        </AppText>
      )}
      {hasChevron ? <Icon icon={ChevronRight} color="textSecondary" size={18} /> : trailing}
    </>
  );

  if (!onPress) return <View style={[rowStyle, isStacked && styles.stacked]}>{content}</View>;
  return (
    <PressableScale
      role={role}
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      aria-checked={isChecked}
      onPress={onPress}
      style={rowStyle}
    >
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 16,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  narrowRow: { gap: 8 },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  text: { flex: 1 },
  // A right-to-left title stays beside its icon.
  line: { textAlign: 'left' },
  value: { maxWidth: '50%', textAlign: 'right' },
});
