import type {PlaceRecords} from '@/models/backupPayload';
import type {SqlExecutor} from '@/platform/sql';

import {
  parseSavedPlaceRow,
  SAVED_PLACE_COLUMNS,
  type SavedPlaceRow,
} from './savedPlaceRepository';
import {createPlaceholders} from './statements';

/** Includes Recently deleted. */
export async function listPlaceIds(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.execute<{id: string}>(
    'SELECT id FROM savedPlaces ORDER BY id',
  );
  return rows.map(({id}) => id);
}

/**
 * Lists the records of `placeIds`, or all records, including Recently deleted.
 * The three lists are consistent only within a transaction.
 */
export async function listPlaceRecords(
  transaction: SqlExecutor,
  placeIds?: readonly string[],
): Promise<PlaceRecords> {
  function selectRows<Row>(query: string, idColumn: string): Promise<Row[]> {
    const whereClause = placeIds
      ? `WHERE ${idColumn} IN (${createPlaceholders(placeIds)})`
      : '';
    return transaction.execute(
      `${query} ${whereClause} ORDER BY ${idColumn}`,
      placeIds,
    );
  }

  const placeRows = await selectRows<SavedPlaceRow>(
    `SELECT ${SAVED_PLACE_COLUMNS} FROM savedPlaces`,
    'id',
  );
  return {
    places: placeRows.map(parseSavedPlaceRow),
    entrances: await selectRows('SELECT * FROM personalEntrances', 'placeId'),
    notes: await selectRows('SELECT * FROM privateNotes', 'placeId'),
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
