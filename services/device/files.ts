import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { Files } from '@/services/interfaces/files';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function readFileRange(file: File, offset: number, byteCount: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

export const deviceFiles: Files = {
  pickFile: async () => {
    // Providers label text and zip files inconsistently, so callers check the content instead.
    const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
    if (file === null) return null;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async (offset, byteCount) => readFileRange(file, offset, byteCount),
    };
  },
  createExportFile: async (fileName) => {
    const file = new File(getExportDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    return {
      appendBytes: async (bytes) => file.write(bytes, { append: true }),
      finish: async () => file.uri,
    };
  },
  clearCache: async () => {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
