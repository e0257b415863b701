import { shareAsync } from 'expo-sharing';

import type { Sharing } from '@/services/interfaces/files';

// While a share sheet is open, a second call rejects on Android and never settles on iOS.
let activeShare: Promise<void> | null = null;

export const deviceSharing: Sharing = {
  shareFile: (uri, mimeType) => {
    activeShare ??= shareAsync(uri, { mimeType }).finally(() => {
      activeShare = null;
    });
    return activeShare;
  },
};
