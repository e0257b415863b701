import { shareAsync } from 'expo-sharing';

import type { Sharing } from '@/services/interfaces/files';

export const deviceSharing: Sharing = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
