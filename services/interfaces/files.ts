export type SelectedFile = {
  /** Undefined when an Android provider identifies the file only by an id. */
  name: string | undefined;
  byteCount: number;
  /** Reads up to `byteCount` bytes from `offset`. */
  readBytes: (offset: number, byteCount: number) => Promise<Uint8Array>;
};

type ExportFile = {
  appendBytes: (bytes: Uint8Array) => Promise<void>;
  /** Completes the file and returns its URI for `Sharing`. */
  finish: () => Promise<string>;
  /** Deletes the incomplete file. */
  discard: () => Promise<void>;
};

export type Files = {
  /** Resolves to null when the user cancels. The file is readable until the next one is picked. */
  pickFile: () => Promise<SelectedFile | null>;
  /** Creates an empty file in the export cache, replacing one of the same name. */
  createExportFile: (fileName: string) => Promise<ExportFile>;
  /** Deletes exports, and the copies of picked files and images that the app has cached. */
  clearCache: () => Promise<void>;
};

export type Sharing = {
  /** Opens the share sheet. Also resolves when the user cancels. Ignored while one is open. */
  shareFile: (uri: string, mimeType: string) => Promise<void>;
};
