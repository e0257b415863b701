import { LinearGradient } from 'expo-linear-gradient';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { openPaywall } from '@/components/ui/navigation';
import { CLOCK_THEMES } from '@/constants/clock-themes';
import { useIsPremium } from '@/hooks/premium/use-entitlement';
import type { ClockDigits } from '@/lib/clock/clock-face';
import { CLOCK_THEME_IDS, type ClockThemeId } from '@/lib/clock/clock-preference';
import { canUseClockTheme } from '@/lib/premium/limits';

import { ClockCards } from './ClockCards';
import { PickerTile, TILE_INSET } from './PickerTile';

type Props = {
  time: ClockDigits;
  selectedThemeId: ClockThemeId;
  onSelect: (themeId: ClockThemeId) => void;
};

const PREVIEW_CARD_HEIGHT = 30;

export function ThemePicker({ time, selectedThemeId, onSelect }: Props): ReactNode {
  const isPremium = useIsPremium();
  const previewTime = { hours: time.hours, minutes: time.minutes };
  return (
    <View role="radiogroup" aria-label="Theme" style={styles.grid}>
      {CLOCK_THEME_IDS.map((themeId) => {
        const theme = CLOCK_THEMES[themeId];
        const isLocked = !canUseClockTheme(isPremium, themeId);
        const isSelected = themeId === selectedThemeId;
        return (
          <PickerTile
            key={themeId}
            label={isLocked ? `${theme.name}, Premium` : theme.name}
            isSelected={isSelected}
            onPress={() => (isLocked ? openPaywall('clockThemes') : onSelect(themeId))}
            style={styles.tile}
            caption={
              <View style={styles.caption}>
                {isLocked && <Icon icon={Lock} color="textSecondary" size={12} />}
                <AppText
                  variant="caption"
                  color={isSelected ? 'text' : 'textSecondary'}
                  maxFontSizeMultiplier={1.4}
                >
                  {theme.name}
                </AppText>
              </View>
            }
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
  tile: { width: '33.3%', gap: 2 },
  caption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
});
