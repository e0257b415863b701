import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { COLOR_SCHEME_CHOICES } from '@/components/more/color-scheme-choices';
import { AppText } from '@/components/ui/AppText';
import { PressableScale } from '@/components/ui/PressableScale';
import { THEME_COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { SUBJECT_COLORS } from '@/constants/subjects';
import { createThemedStyles } from '@/context/ThemeContext';
import type { ColorSchemePreference } from '@/lib/preferences/preference-schemas';

type Props = { value: ColorSchemePreference; onChange: (value: ColorSchemePreference) => void };

const MAX_TILE_HEIGHT = 104;

const { light, dark } = THEME_COLORS;

/** A miniature Focus screen. The shapes overflow the view box to fill a tile of any width. */
function ThemePreview({ colorScheme }: { colorScheme: ColorSchemePreference }): ReactNode {
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 100 100">
      <Rect
        x={-100}
        y={-50}
        width={300}
        height={200}
        fill={(colorScheme === 'dark' ? dark : light).background}
      />
      {colorScheme === 'system' && <Path d="M94-50H200V150H6Z" fill={dark.background} />}
      <Circle
        cx={50}
        cy={40}
        r={20}
        fill="none"
        stroke={SUBJECT_COLORS.Stone}
        strokeOpacity={0.35}
        strokeWidth={4}
      />
      <Path
        d="M50 20a20 20 0 1 1-17.3 30"
        fill="none"
        stroke={SUBJECT_COLORS.Green}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Rect
        x={32}
        y={71}
        width={36}
        height={11}
        rx={5.5}
        fill={SUBJECT_COLORS.Stone}
        fillOpacity={0.7}
      />
    </Svg>
  );
}

export function ThemePicker({ value, onChange }: Props): ReactNode {
  const styles = useStyles();
  const tileHeight = Math.min(useWindowDimensions().height / 8, MAX_TILE_HEIGHT);
  return (
    <View role="radiogroup" aria-label="Theme" style={styles.row}>
      {COLOR_SCHEME_CHOICES.map((choice) => (
        <PressableScale
          key={choice.value}
          role="radio"
          aria-checked={choice.value === value}
          onPress={() => onChange(choice.value)}
          style={styles.choice}
        >
          <View style={[styles.ring, choice.value === value && styles.selectedRing]}>
            <View style={[styles.tile, { height: tileHeight }]}>
              <ThemePreview colorScheme={choice.value} />
            </View>
          </View>
          <AppText variant="caption" weight="semibold" isCentered>
            {choice.label}
          </AppText>
        </PressableScale>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: 2, marginHorizontal: -4 },
  choice: { flex: 1, gap: 4 },
  ring: { padding: 2, borderRadius: RADIUS.small + 4, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.text },
  tile: {
    borderRadius: RADIUS.small,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
}));
