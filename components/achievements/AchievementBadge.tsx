import type { LucideIcon } from 'lucide-react-native';
import Compass from 'lucide-react-native/icons/compass';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Layers from 'lucide-react-native/icons/layers';
import Mail from 'lucide-react-native/icons/mail';
import Mountain from 'lucide-react-native/icons/mountain';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Tent from 'lucide-react-native/icons/tent';
import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { useColors } from '@/context/ThemeContext';
import type { AchievementCode } from '@/lib/achievements/achievement-rules';

type Props = {
  code: AchievementCode;
  isEarned?: boolean;
  /** From 0 to 1. Drawn around the edge of a badge that is not earned. */
  progress?: number;
  size?: number;
};

type Gradient = [start: string, end: string];

const GREEN: Gradient = ['#56C49C', '#1C7A5A'];
const ORANGE: Gradient = ['#FFA05C', '#D24B08'];
const BLUE: Gradient = ['#7BA4F5', '#3058BE'];
const INDIGO: Gradient = ['#A79DF7', '#5646C4'];
const PINK: Gradient = ['#E58BB9', '#A23D73'];

const BADGE_DESIGNS: Record<AchievementCode, [LucideIcon, Gradient]> = {
  first_session: [Footprints, GREEN],
  sessions_10: [Tent, GREEN],
  sessions_50: [Mountain, GREEN],
  sessions_100: [MountainSnow, GREEN],
  streak_3: [Flame, ORANGE],
  streak_7: [Sunrise, ORANGE],
  streak_30: [Sun, ORANGE],
  hours_10: [Hourglass, BLUE],
  hours_100: [Compass, BLUE],
  reviews_100: [Layers, INDIGO],
  first_letter: [Mail, PINK],
};

const OUTER_HEXAGON_PATH =
  'M35 3.9Q40 1 45 3.9L68.8 17.6Q73.8 20.5 73.8 26.3V53.7Q73.8 59.5 68.8 62.4L45 76.1Q40 79 35 76.1L11.2 62.4Q6.2 59.5 6.2 53.7V26.3Q6.2 20.5 11.2 17.6Z';
const OUTER_HEXAGON_LENGTH = 231;
const INNER_HEXAGON_PATH =
  'M37 9.7Q40 8 43 9.7L64.7 22.3Q67.7 24 67.7 27.5V52.5Q67.7 56 64.7 57.7L43 70.3Q40 72 37 70.3L15.3 57.7Q12.3 56 12.3 52.5V27.5Q12.3 24 15.3 22.3Z';

/** Decorative: the text beside it names the achievement. */
export function AchievementBadge({
  code,
  isEarned = true,
  progress = 0,
  size = 80,
}: Props): ReactNode {
  const colors = useColors();
  const gradientId = useId();
  const [icon, [startColor, endColor]] = BADGE_DESIGNS[code];
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 80 80">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Path
          d={OUTER_HEXAGON_PATH}
          fill={isEarned ? `url(#${gradientId})` : colors.surface}
          stroke={isEarned ? 'none' : colors.border}
        />
        {isEarned && <Path d={INNER_HEXAGON_PATH} fill="none" stroke="#FFF" strokeOpacity={0.4} />}
        {!isEarned && progress > 0 && (
          <Path
            d={OUTER_HEXAGON_PATH}
            fill="none"
            stroke={startColor}
            strokeWidth={2}
            strokeLinecap="round"
            strokeDasharray={[progress * OUTER_HEXAGON_LENGTH, OUTER_HEXAGON_LENGTH]}
          />
        )}
      </Svg>
      <View style={styles.icon}>
        <Icon icon={icon} size={size * 0.36} tint={isEarned ? '#FFF' : colors.textSecondary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
