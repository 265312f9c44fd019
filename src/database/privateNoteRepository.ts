import {privateNoteSchema, type PrivateNote} from '@/models/privateNote';
import type {SqlExecutor} from '@/platform/sql';

import {updateFilterTexts} from './savedPlaceRepository';
import {upsertRows} from './statements';

export async function findPrivateNote(
  executor: SqlExecutor,
  placeId: string,
): Promise<PrivateNote | null> {
  const [note] = await executor.execute<PrivateNote>(
    'SELECT * FROM privateNotes WHERE placeId = ?',
    [placeId],
  );
  return note ?? null;
}

export async function upsertPrivateNotes(
  executor: SqlExecutor,
  notes: readonly PrivateNote[],
): Promise<void> {
  const rows = privateNoteSchema.array().parse(notes);
  await upsertRows(executor, 'privateNotes', rows);
  await updateFilterTexts(executor, 'noteFilterText', rows);
}
