import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { Photos } from '@/services/interfaces/wallpapers';

const JPEG_QUALITY = 0.85;
const DENIAL_ERROR_CODE = 'ERR_USER_REJECTED_PERMISSIONS';

function isDenialError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === DENIAL_ERROR_CODE;
}

function deleteCachedFile(uri: string): void {
  // For a file of unknown type, Android's picker returns the URI of the user's original.
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}

async function encodeJpeg(photoUri: string, maxSidePx: number): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(photoUri);
  const nativeObjects: { release: () => void }[] = [context];
  const temporaryUris = [photoUri];
  try {
    // Decoding applies the EXIF rotation, so the size comes from this image and not the picker.
    const original = await context.renderAsync();
    nativeObjects.push(original);
    if (Math.max(original.width, original.height) > maxSidePx) {
      context.resize({ [original.width > original.height ? 'width' : 'height']: maxSidePx });
    }
    const image = await context.renderAsync();
    nativeObjects.push(image);
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    temporaryUris.push(uri);
    return await new File(uri).bytes();
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
    for (const uri of temporaryUris) deleteCachedFile(uri);
  }
}

export const devicePhotos: Photos = {
  pickPhoto: async (maxSidePx) => {
    try {
      // The system picker needs no permission, so none is requested.
      const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
      const photo = assets?.[0];
      if (!photo) return { status: 'cancelled' };
      return { status: 'picked', jpegBytes: await encodeJpeg(photo.uri, maxSidePx) };
    } catch (error) {
      if (isDenialError(error)) return { status: 'denied' };
      throw error;
    }
  },
};
