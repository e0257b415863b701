import { File, type FileHandle, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

import type { Files, SelectedFile } from '@/services/interfaces/files';

import { createExportCacheFile, createSelectedCacheFile, deleteCacheFiles } from './cache-files';

// iOS returns a temporary copy; Android returns a `content://` URI of the user's own file.
const IS_SELECTED_FILE_A_COPY = Platform.OS === 'ios';

// Android's `name` is the end of a document id, such as `primary:Verbs.csv`, `msf:1042` or `17`.
const DOCUMENT_NAME_PATTERN = /[^:]+\.\w{1,5}$/;

function getSelectedFileName({ name }: File): string | undefined {
  return Platform.OS === 'android' ? DOCUMENT_NAME_PATTERN.exec(name)?.[0] : name;
}

function accessFile<Result>(
  file: File,
  mode: FileMode,
  access: (handle: FileHandle) => Result,
): Result {
  const handle = file.open(mode);
  try {
    return access(handle);
  } finally {
    handle.close();
  }
}

/** Puts a picked file where it can be read at any offset and where `clearCache` deletes it. */
async function cacheSelectedFile(file: File): Promise<File> {
  const cachedFile = createSelectedCacheFile();
  if (IS_SELECTED_FILE_A_COPY) {
    await file.move(cachedFile, { overwrite: true });
    return cachedFile;
  }
  await file.copy(cachedFile, { overwrite: true });
  // A provider may stream through a pipe, of which `copy` transfers nothing and `bytes` everything.
  if (cachedFile.size === 0) cachedFile.write(await file.bytes());
  return cachedFile;
}

async function openSelectedFile(file: File): Promise<SelectedFile> {
  const name = getSelectedFileName(file);
  const { size } = file;
  // Android reports an unknown size as 0. With a known size the copy waits for the first read, so
  // that an oversized file is refused at once.
  let cachedFile = IS_SELECTED_FILE_A_COPY || !size ? await cacheSelectedFile(file) : null;
  return {
    name,
    byteCount: cachedFile?.size ?? size,
    readBytes: async (offset, byteCount) => {
      cachedFile ??= await cacheSelectedFile(file);
      return accessFile(cachedFile, FileMode.ReadOnly, (handle) => {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      });
    },
  };
}

export const deviceFiles: Files = {
  pickFile: async () => {
    // Providers label text and zip files inconsistently, so callers check the content instead.
    const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
    return file === null ? null : openSelectedFile(file);
  },
  createExportFile: async (fileName) => {
    const file = createExportCacheFile(fileName);
    return {
      // On a full disk, iOS raises an Objective-C exception in `File.write` with `append`.
      appendBytes: async (bytes) =>
        accessFile(file, FileMode.Append, (handle) => handle.writeBytes(bytes)),
      finish: async () => file.uri,
      discard: async () => file.delete(),
    };
  },
  clearCache: async () => deleteCacheFiles(),
};
