import type { ImageCapture } from '@/services/interfaces/display';
import { captureRef } from 'react-native-view-shot';


import { registerDownload } from './files';

export const browserImageCapture: ImageCapture = {
  captureView: async (view, { widthPx, heightPx }) => {
    const dataUri = await captureRef(view, {
      result: 'data-uri',
      width: widthPx,
      height: heightPx,
    });
    return registerDownload('switchback.png', await (await fetch(dataUri)).blob());
  },
};
