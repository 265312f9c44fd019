import type {CommunityPinCache} from '@/models/communityPin';
import type {SqlExecutor} from '@/platform/sql';

import {upsertRows} from './statements';

export async function findCachedPin(
  executor: SqlExecutor,
  placeKey: string,
): Promise<CommunityPinCache | null> {
  const [pin] = await executor.execute<CommunityPinCache>(
    'SELECT * FROM communityPinCache WHERE placeKey = ?',
    [placeKey],
  );
  return pin ?? null;
}

export async function upsertCachedPin(
  executor: SqlExecutor,
  pin: CommunityPinCache,
): Promise<void> {
  await upsertRows(executor, 'communityPinCache', [pin]);
}

export async function deleteCachedPin(
  executor: SqlExecutor,
  placeKey: string,
): Promise<void> {
  await executor.execute('DELETE FROM communityPinCache WHERE placeKey = ?', [
    placeKey,
  ]);
}
