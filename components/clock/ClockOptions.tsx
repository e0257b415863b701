import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '@/components/ui/SectionLabel';
import { ToggleRow } from '@/components/ui/ToggleRow';
import type { ClockAppearance } from '@/hooks/clock/use-clock-appearance';
import { useUpdatePreference } from '@/hooks/use-preference';
import type { ClockDigits } from '@/lib/clock/clock-face';

import { ClockThemePicker } from './ClockThemePicker';
import { WallpaperPicker } from './WallpaperPicker';

type Props = { time: ClockDigits; appearance: ClockAppearance };

export function ClockOptions({ time, appearance }: Props): ReactNode {
  const updateClock = useUpdatePreference('clock');
  return (
    <>
      <SectionLabel title="Theme" />
      <ClockThemePicker
        time={time}
        selectedThemeId={appearance.themeId}
        onSelect={(themeId) => updateClock({ themeId })}
      />
      <SectionLabel title="Wallpaper" />
      <WallpaperPicker
        wallpapers={appearance.wallpapers}
        selectedWallpaper={appearance.selectedWallpaper}
        onSelect={(wallpaperId) => updateClock({ wallpaperId })}
      />
      <View style={styles.toggles}>
        <ToggleRow
          title="24-hour time"
          isOn={appearance.uses24HourClock}
          onChange={(use24h) => updateClock({ use24h })}
        />
        <ToggleRow
          title="Dim the clock"
          isOn={appearance.isDimmed}
          onChange={(isDimmed) => updateClock({ isDimmed })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Cancels the rows' own padding, which aligns their titles with the pickers.
  toggles: { marginHorizontal: -16 },
});
