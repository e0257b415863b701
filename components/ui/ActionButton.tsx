import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorRole } from '@/constants/colors';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { createThemedStyles, useColors } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

type Variant = 'primary' | 'secondary' | 'plain' | 'danger';

type Props = {
  label: string;
  onPress: () => void;
  variant?: Variant;
  /** A smaller pill, for use inside a row or panel. */
  isCompact?: boolean;
  icon?: LucideIcon;
  isIconFilled?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. For work that takes longer than a database write. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

const LABEL_COLORS: Record<Variant, ColorRole> = {
  primary: 'onPrimary',
  secondary: 'text',
  plain: 'text',
  danger: 'onPrimary',
};

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  isCompact,
  icon,
  isIconFilled,
  isDisabled,
  isBusy,
  style,
}: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const labelColor = LABEL_COLORS[variant];
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isCompact && variant === 'secondary' && styles.raised,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isBusy && <Icon icon={icon} color={labelColor} size={18} isFilled={isIconFilled} />}
      <AppText variant="callout" weight="bold" color={labelColor} isCentered style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: RADIUS.small,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  plain: { minHeight: MIN_TOUCH_SIZE },
  danger: { backgroundColor: colors.danger },
  compact: { minHeight: MIN_TOUCH_SIZE, borderRadius: RADIUS.pill },
  raised: { backgroundColor: colors.surfaceRaised },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
}));
