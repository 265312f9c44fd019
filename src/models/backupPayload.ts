import {compact} from 'es-toolkit';

import type {PersonalEntrance} from './personalEntrance';
import type {PrivateNote} from './privateNote';
import type {SavedPlace} from './savedPlace';

export const BACKUP_SCHEMA_VERSION = 1;

export interface PlaceRecords {
  places: SavedPlace[];
  entrances: PersonalEntrance[];
  notes: PrivateNote[];
}

/** The content of both a cloud snapshot and an export file. */
export interface BackupPayload extends PlaceRecords {
  schemaVersion: number;
}

/** The records of one place. A removed entrance or a cleared note is still a record. */
export interface PlaceAggregate {
  place: SavedPlace;
  entrance: PersonalEntrance | undefined;
  note: PrivateNote | undefined;
}

export function groupRecordsByPlace({
  places,
  entrances,
  notes,
}: PlaceRecords): Map<string, PlaceAggregate> {
  const entrancesByPlaceId = new Map(
    entrances.map(entrance => [entrance.placeId, entrance]),
  );
  const notesByPlaceId = new Map(notes.map(note => [note.placeId, note]));
  return new Map(
    places.map(place => [
      place.id,
      {
        place,
        entrance: entrancesByPlaceId.get(place.id),
        note: notesByPlaceId.get(place.id),
      },
    ]),
  );
}

export function flattenAggregates(
  aggregates: readonly PlaceAggregate[],
): PlaceRecords {
  return {
    places: aggregates.map(({place}) => place),
    entrances: compact(aggregates.map(({entrance}) => entrance)),
    notes: compact(aggregates.map(({note}) => note)),
  };
}

export function isActiveAggregate({place}: PlaceAggregate): boolean {
  return place.deletedAt === null;
}

/** Omits the places in Recently deleted, with their entrances and notes. */
export function createBackupPayload(records: PlaceRecords): BackupPayload {
  const aggregates = [...groupRecordsByPlace(records).values()];
  return {
    schemaVersion: BACKUP_SCHEMA_VERSION,
    ...flattenAggregates(aggregates.filter(isActiveAggregate)),
  };
}
