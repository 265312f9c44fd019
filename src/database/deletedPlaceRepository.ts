import type {SqlExecutor} from '@/platform/sql';

import {executeWithValues} from './statements';

/** With `cutoff`, lists only the places deleted at or before that timestamp. */
export async function listDeletedPlaceIds(
  executor: SqlExecutor,
  cutoff: string | null = null,
): Promise<string[]> {
  const rows = await executor.execute<{id: string}>(
    `SELECT id FROM savedPlaces
    WHERE deletedAt IS NOT NULL AND deletedAt <= ifnull(?, deletedAt)`,
    [cutoff],
  );
  return rows.map(({id}) => id);
}

export async function clearDeletedAt(
  executor: SqlExecutor,
  placeId: string,
): Promise<void> {
  await executor.execute(
    'UPDATE savedPlaces SET deletedAt = NULL WHERE id = ?',
    [placeId],
  );
}

/** Skips a place that has been restored. Entrances, notes and drafts are deleted by cascade. */
export async function eraseDeletedRows(
  executor: SqlExecutor,
  placeIds: readonly string[],
): Promise<void> {
  await executeWithValues(
    executor,
    placeIds.map(placeId => [placeId]),
    valuesClause =>
      `DELETE FROM savedPlaces WHERE deletedAt IS NOT NULL AND id IN (${valuesClause})`,
  );
}
