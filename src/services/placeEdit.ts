import {getSettings, updateSettings} from '@/database/settingsRepository';
import type {SqlExecutor} from '@/platform/sql';

import type {ServiceContext} from './serviceContext';

/** Changes places, entrances or notes in one transaction that also increments `dataRevision`. */
export async function runPlaceEdit<Result>(
  context: ServiceContext,
  applyEdit: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  const result = await context.database.runTransaction(async transaction => {
    const {dataRevision} = await getSettings(transaction);
    await updateSettings(transaction, {dataRevision: dataRevision + 1});
    return applyEdit(transaction);
  });
  await context.notifyChange('places', 'settings');
  return result;
}

/** An unchanged record must keep its `updatedAt`, or it would win a Merge over a real edit. */
export function hasChangedFields(
  storedRecord: Record<string, unknown> | null,
  fields: Record<string, unknown>,
): boolean {
  return Object.entries(fields).some(
    ([name, value]) => storedRecord?.[name] !== value,
  );
}
