import type { PhotoPickResult, Photos, WallpaperFiles } from '@/services/interfaces/wallpapers';

export function createFakeWallpaperFiles() {
  const bytesByFileName = new Map<string, Uint8Array>();
  const wallpaperFiles: WallpaperFiles = {
    listFileNames: async () => [...bytesByFileName.keys()],
    getUri: async (fileName) =>
      bytesByFileName.has(fileName) ? `file:///wallpapers/${fileName}` : null,
    readFile: async (fileName) => {
      const bytes = bytesByFileName.get(fileName);
      if (!bytes) throw new Error(`Wallpaper file ${fileName} does not exist`);
      return bytes;
    },
    writeFile: async (fileName, bytes) => {
      bytesByFileName.set(fileName, bytes);
    },
    deleteFile: async (fileName) => {
      bytesByFileName.delete(fileName);
    },
  };
  return { ...wallpaperFiles, bytesByFileName };
}

export function createFakePhotos(): Photos {
  const result: PhotoPickResult = {
    status: 'picked',
    jpegBytes: Uint8Array.of(0xff, 0xd8, 0xff, 0xd9),
  };
  return { pickPhoto: async () => result };
}
