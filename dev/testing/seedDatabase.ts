import {upsertPersonalEntrances} from '@/database/personalEntranceRepository';
import {upsertPrivateNotes} from '@/database/privateNoteRepository';
import {upsertSavedPlaces} from '@/database/savedPlaceRepository';
import {updateSettings} from '@/database/settingsRepository';
import {upsertRows} from '@/database/statements';
import type {PersonalEntrance} from '@/models/personalEntrance';
import type {SavedPlace} from '@/models/savedPlace';
import type {Settings} from '@/models/settings';
import type {SqlConnection, SqlValue} from '@/platform/sql';

import {
  buildPersonalEntrance,
  buildPrivateNote,
  buildSavedPlace,
} from './builders';

/** Omitted fields get the builders' defaults. */
export interface PlaceSeed extends Partial<SavedPlace> {
  entrance?: Partial<PersonalEntrance>;
  note?: string;
}

export interface DatabaseSeed {
  settings?: Partial<Settings>;
  places?: PlaceSeed[];
  /** Rows for any other table, by table name. */
  rowsByTable?: Record<string, Record<string, SqlValue>[]>;
}

export async function seedDatabase(
  connection: SqlConnection,
  {settings = {}, places = [], rowsByTable = {}}: DatabaseSeed,
): Promise<void> {
  const records = places.map(({entrance, note, ...overrides}) => ({
    place: buildSavedPlace(overrides),
    entrance,
    note,
  }));
  await connection.runTransaction(async transaction => {
    await updateSettings(transaction, settings);
    await upsertSavedPlaces(
      transaction,
      records.map(({place}) => place),
    );
    await upsertPersonalEntrances(
      transaction,
      records.flatMap(({place, entrance}) =>
        entrance ? buildPersonalEntrance(place, entrance) : [],
      ),
    );
    await upsertPrivateNotes(
      transaction,
      records.flatMap(({place, note}) =>
        note
          ? buildPrivateNote(place, {text: note, updatedAt: place.updatedAt})
          : [],
      ),
    );
    for (const [tableName, rows] of Object.entries(rowsByTable)) {
      await upsertRows(transaction, tableName, rows);
    }
  });
}
