import {
  personalEntranceSchema,
  type PersonalEntrance,
} from '@/models/personalEntrance';
import type {SqlExecutor} from '@/platform/sql';

import {updateFilterTexts} from './savedPlaceRepository';
import {upsertRows} from './statements';

export async function findPersonalEntrance(
  executor: SqlExecutor,
  placeId: string,
): Promise<PersonalEntrance | null> {
  const [entrance] = await executor.execute<PersonalEntrance>(
    'SELECT * FROM personalEntrances WHERE placeId = ?',
    [placeId],
  );
  return entrance ?? null;
}

/** ESLint restricts this function to the Entrance Editor's service and to restores. */
export async function upsertPersonalEntrances(
  executor: SqlExecutor,
  entrances: readonly PersonalEntrance[],
): Promise<void> {
  const rows = personalEntranceSchema.array().parse(entrances);
  await upsertRows(executor, 'personalEntrances', rows);
  await updateFilterTexts(
    executor,
    'entranceFilterText',
    rows.map(({placeId, label}) => ({placeId, text: label ?? ''})),
  );
}
