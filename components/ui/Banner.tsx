import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { PressableScale } from './PressableScale';

type Props = {
  title: string;
  message: string;
  leading: ReactNode;
  /** With null, it stays until it is dismissed. */
  durationMs: number | null;
  onPress: () => void;
  onDismiss: () => void;
};

/** A message that floats above a screen and leaves the rest of it usable. */
export function Banner({
  title,
  message,
  leading,
  durationMs,
  onPress,
  onDismiss,
}: Props): ReactNode {
  const styles = useStyles();
  const handleTimeout = useEffectEvent(onDismiss);
  const label = `${title}. ${message}`;

  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label]);

  useEffect(() => {
    if (durationMs === null) return undefined;
    const timeoutId = setTimeout(() => handleTimeout(), durationMs);
    return () => clearTimeout(timeoutId);
  }, [durationMs]);

  return (
    <Animated.View entering={FadeInUp} style={styles.banner}>
      {leading}
      <View style={styles.text}>
        <PressableScale aria-label={label} hitSlop={8} onPress={onPress}>
          <AppText variant="headline" weight="bold" maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {message}
          </AppText>
        </PressableScale>
      </View>
      <IconButton icon={X} label={`Dismiss ${title}`} variant="plain" onPress={onDismiss} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    paddingRight: 4,
    borderRadius: RADIUS.medium,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  text: { flex: 1, marginRight: -12 },
}));
