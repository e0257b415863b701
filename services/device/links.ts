import { openSettings, openURL } from 'expo-linking';

import type { Links } from '@/services/types';

export const deviceLinks: Links = {
  openSettings,
  openUrl: async (url) => {
    await openURL(url);
  },
};
