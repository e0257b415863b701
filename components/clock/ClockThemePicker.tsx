import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { openPaywall } from '@/components/ui/navigation';
import { PickerTile, TILE_INSET } from '@/components/ui/PickerTile';
import { CLOCK_THEMES } from '@/constants/clock-themes';
import { useIsPremium } from '@/hooks/premium/use-entitlement';
import type { ClockDigits } from '@/lib/clock/clock-face';
import { CLOCK_THEME_IDS, type ClockThemeId } from '@/lib/clock/clock-preference';
import { canUseClockTheme } from '@/lib/premium/limits';

import { ClockCards } from './ClockCards';

type Props = {
  time: ClockDigits;
  selectedThemeId: ClockThemeId;
  onSelect: (themeId: ClockThemeId) => void;
};

const PREVIEW_CARD_HEIGHT = 30;

export function ClockThemePicker({ time, selectedThemeId, onSelect }: Props): ReactNode {
  const isPremium = useIsPremium();
  const previewTime = { hours: time.hours, minutes: time.minutes };
  return (
    <View role="radiogroup" aria-label="Theme" style={styles.grid}>
      {CLOCK_THEME_IDS.map((themeId) => {
        const theme = CLOCK_THEMES[themeId];
        const isLocked = !canUseClockTheme(isPremium, themeId);
        return (
          <PickerTile
            key={themeId}
            label={theme.name}
            hasCaption
            isLocked={isLocked}
            isSelected={themeId === selectedThemeId}
            onPress={() => (isLocked ? openPaywall('clockThemes') : onSelect(themeId))}
            style={styles.tile}
          >
            <LinearGradient colors={theme.background} style={StyleSheet.absoluteFill} />
            <ClockCards time={previewTime} theme={theme} cardHeight={PREVIEW_CARD_HEIGHT} />
          </PickerTile>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6, marginHorizontal: -TILE_INSET },
  tile: { width: '33.3%' },
});
