import type { Files, Sharing } from '@/services/interfaces/files';

const fileNamesByUri = new Map<string, string>();

export function chooseBrowserFile(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** Returns a URI that `browserSharing` downloads as `fileName`. */
export function registerDownload(fileName: string, blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  fileNamesByUri.set(uri, fileName);
  return uri;
}

export const browserFiles: Files = {
  pickFile: async () => {
    const file = await chooseBrowserFile('');
    if (file === null) return null;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async (offset, byteCount) =>
        new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer()),
    };
  },
  createExportFile: async (fileName) => {
    const chunks: Blob[] = [];
    return {
      appendBytes: async (bytes) => {
        chunks.push(new Blob([bytes.slice()]));
      },
      finish: async () => registerDownload(fileName, new Blob(chunks)),
      discard: async () => {
        chunks.length = 0;
      },
    };
  },
  clearCache: async () => {
    for (const uri of fileNamesByUri.keys()) URL.revokeObjectURL(uri);
    fileNamesByUri.clear();
  },
};

export const browserSharing: Sharing = {
  shareFile: async (uri) => {
    Object.assign(document.createElement('a'), {
      href: uri,
      download: fileNamesByUri.get(uri),
    }).click();
  },
};
