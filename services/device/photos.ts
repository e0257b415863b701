import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { Photos } from '@/services/interfaces/wallpapers';

const JPEG_QUALITY = 0.85;

export const devicePhotos: Photos = {
  pickPhoto: async (maxSidePx) => {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    const photo = assets?.[0];
    if (!photo) return { status: 'cancelled' };

    const scale = Math.min(1, maxSidePx / Math.max(photo.width, photo.height));
    const image = await ImageManipulator.manipulate(photo.uri)
      .resize({ width: Math.round(photo.width * scale) })
      .renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { status: 'picked', jpegBytes: await new File(uri).bytes() };
  },
};
