import { RuleError } from '@/lib/errors';
import { canAddWallpaper, PremiumRequiredError } from '@/lib/premium/limits';
import type { Connection } from '@/services/interfaces/database';
import type { PhotoPickResult, WallpaperFiles } from '@/services/interfaces/wallpapers';
import { readIsPremium } from '@/services/storage/queries/entitlement';
import {
  deleteWallpaperRow,
  insertWallpaperRow,
  listWallpaperRows,
  type WallpaperRow,
} from '@/services/storage/queries/wallpapers';
import type { Services } from '@/services/types';

export type Wallpaper = WallpaperRow & { uri: string };

const MAX_SIDE_PX = 2560;

/** Oldest first. A wallpaper whose file is missing is left out, so it does not use up the limit. */
export async function listWallpapers(
  connection: Connection,
  wallpaperFiles: WallpaperFiles,
): Promise<Wallpaper[]> {
  const rows = await listWallpaperRows(connection);
  const uris = await Promise.all(rows.map(({ fileName }) => wallpaperFiles.getUri(fileName)));
  return rows.flatMap((row, index) => {
    const uri = uris[index];
    return uri ? [{ ...row, uri }] : [];
  });
}

async function assertCanAddWallpaper(
  connection: Connection,
  { clock, wallpaperFiles }: Services,
): Promise<void> {
  const isPremium = await readIsPremium(connection, clock.now());
  const { length: wallpaperCount } = await listWallpapers(connection, wallpaperFiles);
  if (!canAddWallpaper(isPremium, wallpaperCount)) throw new PremiumRequiredError('wallpapers');
}

/** Lets the user pick a photo, stores it and selects it. */
export async function addWallpaper(services: Services): Promise<PhotoPickResult['status']> {
  const { database, photos, wallpaperFiles, preferences, clock, createId } = services;
  await database.read((connection) => assertCanAddWallpaper(connection, services));

  const photo = await photos.pickPhoto(MAX_SIDE_PX).catch((error: unknown) => {
    throw new RuleError(
      `pickPhoto failed: ${String(error)}`,
      'Couldn’t open that photo. Try another one.',
    );
  });
  if (photo.status !== 'picked') return photo.status;

  const id = createId();
  const fileName = `${id}.jpg`;
  try {
    await wallpaperFiles.writeFile(fileName, photo.jpegBytes);
    await database.write(async (connection) => {
      // Premium can lapse while the picker is open.
      await assertCanAddWallpaper(connection, services);
      await insertWallpaperRow(connection, { id, fileName, createdAt: clock.now() });
      // Inside the transaction, so that a retry after its failure does not add a second copy.
      await preferences.update('clock', { wallpaperId: id });
    });
  } catch (error) {
    await wallpaperFiles.deleteFile(fileName);
    throw error;
  }
  return photo.status;
}

export async function deleteWallpaper(
  { database, wallpaperFiles, preferences }: Services,
  { id, fileName }: WallpaperRow,
): Promise<void> {
  await database.write(async (connection) => {
    await deleteWallpaperRow(connection, id);
    // Inside the transaction, so that a file that cannot be deleted keeps its row.
    await wallpaperFiles.deleteFile(fileName);
  });
  const { wallpaperId } = await preferences.read('clock');
  if (wallpaperId === id) await preferences.update('clock', { wallpaperId: null });
}
