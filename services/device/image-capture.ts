import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ImageCapture } from '@/services/interfaces/display';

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
    return isIos ? `file://${location}` : location;
  },
};
