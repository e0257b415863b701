import { File } from 'expo-file-system';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ImageCapture } from '@/services/interfaces/display';

import { createExportCacheFile } from './cache-files';

export const deviceImageCapture: ImageCapture = {
  captureView: async (view, { widthPx, heightPx }) => {
    // view-shot takes points on iOS and pixels on Android, and returns a bare path on iOS.
    const isIos = Platform.OS === 'ios';
    const pixelsPerUnit = isIos ? PixelRatio.get() : 1;
    const location = await captureRef(view, {
      format: 'png',
      width: widthPx / pixelsPerUnit,
      height: heightPx / pixelsPerUnit,
    });
    // view-shot writes outside the cache directory, where "Delete all data" would miss the image.
    const file = createExportCacheFile('Switchback.png');
    await new File(isIos ? `file://${location}` : location).move(file, { overwrite: true });
    return file.uri;
  },
};
