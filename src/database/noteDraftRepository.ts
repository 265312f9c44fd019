import type {NoteDraft} from '@/models/noteDraft';
import type {SqlExecutor} from '@/platform/sql';

import {upsertRows} from './statements';

export async function findNoteDraft(
  executor: SqlExecutor,
  draftKey: string,
): Promise<NoteDraft | null> {
  const [draft] = await executor.execute<NoteDraft>(
    'SELECT * FROM noteDrafts WHERE draftKey = ?',
    [draftKey],
  );
  return draft ?? null;
}

export async function upsertNoteDraft(
  executor: SqlExecutor,
  draft: NoteDraft,
): Promise<void> {
  await upsertRows(executor, 'noteDrafts', [draft]);
}

/** Makes the draft under `draftKey`, if there is one, the draft of `placeId`. */
export async function assignNoteDraft(
  executor: SqlExecutor,
  draftKey: string,
  placeId: string,
): Promise<void> {
  await executor.execute(
    'UPDATE noteDrafts SET draftKey = ?, placeId = ? WHERE draftKey = ?',
    [placeId, placeId, draftKey],
  );
}

export async function deleteNoteDraft(
  executor: SqlExecutor,
  draftKey: string,
): Promise<void> {
  await executor.execute('DELETE FROM noteDrafts WHERE draftKey = ?', [
    draftKey,
  ]);
}
