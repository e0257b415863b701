import { Directory, File, Paths } from 'expo-file-system';

const EXPORT_DIRECTORY_NAME = 'exports';
const PICKED_DIRECTORY_NAME = 'picked';
// expo-image-picker and expo-image-manipulator keep their copies of photos in these directories.
const PHOTO_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

function createCacheFile(directoryName: string, fileName: string): File {
  const file = new File(Paths.cache, directoryName, fileName);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

/** An empty file that the share sheet can read, in place of any of the same name. */
export function createExportCacheFile(fileName: string): File {
  return createCacheFile(EXPORT_DIRECTORY_NAME, fileName);
}

/** An empty file in place of the previous picked file. */
export function createSelectedCacheFile(): File {
  return createCacheFile(PICKED_DIRECTORY_NAME, 'file');
}

export function deleteCacheFiles(): void {
  for (const name of [EXPORT_DIRECTORY_NAME, PICKED_DIRECTORY_NAME, ...PHOTO_DIRECTORY_NAMES]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
