import { Directory, File, Paths } from 'expo-file-system';

import type { WallpaperFiles } from '@/services/interfaces/wallpapers';

function getWallpaperDirectory(): Directory {
  return new Directory(Paths.document, 'wallpapers');
}

function getWallpaperFile(fileName: string): File {
  return new File(getWallpaperDirectory(), fileName);
}

export const deviceWallpaperFiles: WallpaperFiles = {
  listFileNames: async () => {
    const directory = getWallpaperDirectory();
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  getUri: async (fileName) => {
    const file = getWallpaperFile(fileName);
    return file.exists ? file.uri : null;
  },
  readFile: (fileName) => getWallpaperFile(fileName).bytes(),
  writeFile: async (fileName, bytes) => {
    const file = getWallpaperFile(fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  },
  deleteFile: async (fileName) => {
    const file = getWallpaperFile(fileName);
    if (file.exists) file.delete();
    const directory = getWallpaperDirectory();
    if (directory.exists && directory.list().length === 0) directory.delete();
  },
};
