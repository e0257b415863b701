import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Newsreader_400Regular } from '@expo-google-fonts/newsreader/400Regular';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';

import { FONT_FAMILIES } from '@/constants/typography';
import { useServices } from '@/context/ServicesContext';
import { launchApp } from '@/services/use-cases/launch-app';

import { createPreferencesQuery } from './use-preference';

const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.medium]: Inter_500Medium,
  [FONT_FAMILIES.semibold]: Inter_600SemiBold,
  [FONT_FAMILIES.bold]: Inter_700Bold,
  [FONT_FAMILIES.serif]: Newsreader_400Regular,
};

/** Loads what the first screen needs: fonts, the database and the preferences. */
export function useLaunch(): UseQueryResult<true> {
  const services = useServices();
  const queryClient = useQueryClient();

  async function loadApp(): Promise<true> {
    // The app is usable in the system font, so a font failure does not stop the launch.
    const fontsLoaded = loadAsync(FONT_ASSETS).catch(console.error);
    await launchApp(services).finally(() => fontsLoaded);
    // Launch can finish an interrupted restore or deletion, so a cached value may be out of date.
    await queryClient.cancelQueries(createPreferencesQuery(services));
    await queryClient.fetchQuery({ ...createPreferencesQuery(services), staleTime: 0 });
    return true;
  }

  return useQuery({ queryKey: ['launch'], queryFn: loadApp, gcTime: Infinity });
}
