import {compact} from 'es-toolkit';

import {
  clearDeletedAt,
  eraseDeletedRows,
  listDeletedPlaceIds,
} from '@/database/deletedPlaceRepository';
import {findPersonalEntrance} from '@/database/personalEntranceRepository';
import {findPrivateNote} from '@/database/privateNoteRepository';
import {
  findSavedPlace,
  upsertSavedPlaces,
} from '@/database/savedPlaceRepository';
import {getPurgeCutoff} from '@/models/placeRetention';
import {getNextUpdatedAt} from '@/models/timestamps';

import {runPlaceEdit} from './placeEdit';
import type {ServiceContext} from './serviceContext';

/** Moves a place to Recently deleted, with its entrance and note. */
export async function deletePlace(
  context: ServiceContext,
  placeId: string,
): Promise<void> {
  await runPlaceEdit(context, async transaction => {
    const place = await findSavedPlace(transaction, placeId);
    if (!place || place.deletedAt !== null) {
      return;
    }
    const records = compact([
      place,
      await findPersonalEntrance(transaction, placeId),
      await findPrivateNote(transaction, placeId),
    ]);
    // Merge brings a place back when a record is newer than its deletion, so
    // the deletion must be the newest even if the clock went back.
    const lastUpdatedAt = records
      .map(record => record.updatedAt)
      .sort()
      .at(-1);
    await upsertSavedPlaces(transaction, [
      {...place, deletedAt: getNextUpdatedAt(lastUpdatedAt)},
    ]);
  });
}

export async function restoreDeletedPlace(
  context: ServiceContext,
  placeId: string,
): Promise<void> {
  await runPlaceEdit(context, transaction =>
    clearDeletedAt(transaction, placeId),
  );
}

export async function eraseDeletedPlaces(
  context: ServiceContext,
  placeIds: readonly string[] | 'all',
): Promise<void> {
  await runPlaceEdit(context, async transaction =>
    eraseDeletedRows(
      transaction,
      placeIds === 'all' ? await listDeletedPlaceIds(transaction) : placeIds,
    ),
  );
}

export async function purgeExpiredPlaces(
  context: ServiceContext,
): Promise<void> {
  const placeIds = await listDeletedPlaceIds(
    context.database,
    getPurgeCutoff(),
  );
  // An edit increments dataRevision, which makes a backup due.
  if (placeIds.length > 0) {
    await eraseDeletedPlaces(context, placeIds);
  }
}
