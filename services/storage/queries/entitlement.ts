import { type Entitlement, isPremiumActive } from '@/lib/premium/entitlement';
import type { Connection } from '@/services/interfaces/database';
import { entitlement } from '@/services/storage/schema/entitlement';

const ENTITLEMENT_ROW_ID = 1;

export async function readEntitlement(connection: Connection): Promise<Entitlement | null> {
  const { premium, productId, expiresAt, lastCheckedAt } = entitlement;
  const [row] = await connection
    .select({ premium, productId, expiresAt, lastCheckedAt })
    .from(entitlement);
  return row ?? null;
}

export async function readIsPremium(connection: Connection, now: number): Promise<boolean> {
  return isPremiumActive(await readEntitlement(connection), now);
}

export async function writeEntitlement(connection: Connection, value: Entitlement): Promise<void> {
  await connection
    .insert(entitlement)
    .values({ id: ENTITLEMENT_ROW_ID, ...value })
    .onConflictDoUpdate({ target: entitlement.id, set: value });
}
