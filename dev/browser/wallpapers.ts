import type { Photos, WallpaperFiles } from '@/services/interfaces/wallpapers';

import { chooseBrowserFile } from './files';

// The Cache API keeps the files across reloads; it keys them by URL path.
function openWallpaperCache(): Promise<Cache> {
  return caches.open('wallpapers');
}

async function findWallpaper(fileName: string): Promise<Blob | undefined> {
  const response = await (await openWallpaperCache()).match(`/${fileName}`);
  return response?.blob();
}

const urisByFileName = new Map<string, string>();

export const browserWallpaperFiles: WallpaperFiles = {
  listFileNames: async () => {
    const requests = await (await openWallpaperCache()).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  },
  getUri: async (fileName) => {
    const blob = await findWallpaper(fileName);
    if (!blob) return null;
    const uri = urisByFileName.get(fileName) ?? URL.createObjectURL(blob);
    urisByFileName.set(fileName, uri);
    return uri;
  },
  readFile: async (fileName) => {
    const blob = await findWallpaper(fileName);
    if (!blob) throw new Error(`Wallpaper file ${fileName} does not exist`);
    return new Uint8Array(await blob.arrayBuffer());
  },
  writeFile: async (fileName, bytes) => {
    const blob = new Blob([bytes.slice()], { type: 'image/jpeg' });
    await (await openWallpaperCache()).put(`/${fileName}`, new Response(blob));
  },
  deleteFile: async (fileName) => {
    await (await openWallpaperCache()).delete(`/${fileName}`);
  },
};

export const browserPhotos: Photos = {
  pickPhoto: async (maxSidePx) => {
    const file = await chooseBrowserFile('image/*');
    if (file === null) return { status: 'cancelled' };

    const image = await createImageBitmap(file);
    const scale = Math.min(1, maxSidePx / Math.max(image.width, image.height));
    const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg' });
    return { status: 'picked', jpegBytes: new Uint8Array(await jpeg.arrayBuffer()) };
  },
};
