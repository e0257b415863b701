/** The wallpaper directory. Files are addressed by name because the iOS path changes on update. */
export type WallpaperFiles = {
  listFileNames: () => Promise<string[]>;
  /** Resolves to null when the file is missing. */
  getUri: (fileName: string) => Promise<string | null>;
  readFile: (fileName: string) => Promise<Uint8Array>;
  writeFile: (fileName: string, bytes: Uint8Array) => Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile: (fileName: string) => Promise<void>;
};

export type PhotoPickResult =
  { status: 'picked'; jpegBytes: Uint8Array } | { status: 'cancelled' | 'denied' };

export type Photos = {
  /** Opens the library and downscales the photo to `maxSidePx`. Rejects if it is unreadable. */
  pickPhoto: (maxSidePx: number) => Promise<PhotoPickResult>;
};
