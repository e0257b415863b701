import type { Files, SelectedFile } from '@/services/interfaces/files';

export function createSelectedFile(name: string, bytes: Uint8Array): SelectedFile {
  return {
    name,
    byteCount: bytes.length,
    readBytes: async (offset, byteCount) =>
      new Uint8Array(bytes.subarray(offset, offset + byteCount)),
  };
}

export function createFakeFiles() {
  const exportsByUri = new Map<string, Uint8Array>();
  let nextSelectedFile: SelectedFile | null = null;

  const files: Files = {
    pickFile: async () => nextSelectedFile,
    createExportFile: async (fileName) => {
      const uri = `file:///cache/exports/${fileName}`;
      const chunks: Uint8Array[] = [];
      exportsByUri.set(uri, new Uint8Array());
      return {
        appendBytes: async (bytes) => {
          chunks.push(new Uint8Array(bytes));
        },
        finish: async () => {
          exportsByUri.set(uri, new Uint8Array(Buffer.concat(chunks)));
          return uri;
        },
        discard: async () => {
          exportsByUri.delete(uri);
        },
      };
    },
    clearCache: async () => exportsByUri.clear(),
  };

  function setSelectedFile(file: SelectedFile | null) {
    nextSelectedFile = file;
  }

  return { ...files, exportsByUri, setSelectedFile };
}
