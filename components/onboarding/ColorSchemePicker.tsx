import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { COLOR_SCHEME_CHOICES } from '@/components/more/color-scheme-choices';
import { PickerTile, TILE_INSET } from '@/components/ui/PickerTile';
import { THEME_COLORS } from '@/constants/colors';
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

export function ColorSchemePicker({ value, onChange }: Props): ReactNode {
  const styles = useStyles();
  const tileHeight = Math.min(useWindowDimensions().height / 8, MAX_TILE_HEIGHT);
  return (
    <View role="radiogroup" aria-label="Theme" style={styles.row}>
      {COLOR_SCHEME_CHOICES.map((choice) => (
        <PickerTile
          key={choice.value}
          label={choice.label}
          hasCaption
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
          style={styles.choice}
          previewStyle={[styles.preview, { height: tileHeight }]}
        >
          <ThemePreview colorScheme={choice.value} />
        </PickerTile>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: 2, marginHorizontal: -TILE_INSET },
  choice: { flex: 1 },
  preview: { borderWidth: 1, borderColor: colors.border },
}));
