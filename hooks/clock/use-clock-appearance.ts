import { useServices } from '@/context/ServicesContext';
import { useIsPremium } from '@/hooks/premium/use-entitlement';
import { useDataQuery } from '@/hooks/use-data-query';
import { usePreference } from '@/hooks/use-preference';
import { resolveClockThemeId } from '@/lib/clock/clock-face';
import type { ClockThemeId } from '@/lib/clock/clock-preference';
import { listWallpapers, type Wallpaper } from '@/services/use-cases/wallpapers';

export type ClockAppearance = {
  themeId: ClockThemeId;
  wallpapers: Wallpaper[];
  selectedWallpaper: Wallpaper | undefined;
  uses24HourClock: boolean;
  isDimmed: boolean;
};

/** The clock's preferences, resolved against Premium, the stored files and the device's locale. */
export function useClockAppearance(): ClockAppearance {
  const { locale, wallpaperFiles } = useServices();
  const { themeId, wallpaperId, use24h, isDimmed } = usePreference('clock');
  const isPremium = useIsPremium();
  const { data: wallpapers = [] } = useDataQuery({
    key: ['wallpapers'],
    read: (connection) => listWallpapers(connection, wallpaperFiles),
  });
  return {
    themeId: resolveClockThemeId(themeId, isPremium),
    wallpapers,
    selectedWallpaper: wallpapers.find(({ id }) => id === wallpaperId),
    uses24HourClock: use24h ?? locale.uses24HourClock(),
    isDimmed,
  };
}
