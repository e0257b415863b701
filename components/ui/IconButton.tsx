import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

type Props = {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'plain';
  size?: number;
  isDisabled?: boolean;
  isRepeatable?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  size = MIN_TOUCH_SIZE,
  isDisabled,
  isRepeatable,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        { width: size, height: size },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} color={variant === 'primary' ? 'onPrimary' : 'text'} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  plain: {},
  disabled: { opacity: 0.3 },
}));
