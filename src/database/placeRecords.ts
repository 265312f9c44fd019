import type {PlaceRecords} from '@/models/backupPayload';
import type {SqlExecutor} from '@/platform/sql';

import {listPersonalEntrances} from './personalEntranceRepository';
import {listPrivateNotes} from './privateNoteRepository';
import {listSavedPlaces} from './savedPlaceRepository';

/** Includes Recently deleted. The three lists are consistent only within a transaction. */
export async function listPlaceRecords(
  transaction: SqlExecutor,
): Promise<PlaceRecords> {
  return {
    places: await listSavedPlaces(transaction),
    entrances: await listPersonalEntrances(transaction),
    notes: await listPrivateNotes(transaction),
  };
}

/** Keeps settings and contributions. Entrances and notes are deleted by cascade. */
export async function deleteAllPlaceData(
  transaction: SqlExecutor,
): Promise<void> {
  await transaction.execute('DELETE FROM noteDrafts');
  await transaction.execute('DELETE FROM communityPinCache');
  await transaction.execute('DELETE FROM savedPlaces');
}
