import { eq } from 'drizzle-orm';

import type { Connection } from '@/services/interfaces/database';
import { wallpapers } from '@/services/storage/schema/wallpapers';

export type WallpaperRow = typeof wallpapers.$inferSelect;

export function listWallpaperRows(connection: Connection): Promise<WallpaperRow[]> {
  return connection.select().from(wallpapers).orderBy(wallpapers.createdAt, wallpapers.id);
}

export async function insertWallpaperRow(connection: Connection, row: WallpaperRow): Promise<void> {
  await connection.insert(wallpapers).values(row);
}

export async function deleteWallpaperRow(connection: Connection, id: string): Promise<void> {
  await connection.delete(wallpapers).where(eq(wallpapers.id, id));
}
