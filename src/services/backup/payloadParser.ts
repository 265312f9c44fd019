import {z} from 'zod';

import {BackupError} from '@/models/backupError';
import {
  BACKUP_SCHEMA_VERSION,
  type BackupPayload,
  type PlaceRecords,
} from '@/models/backupPayload';
import type {ProgressListener} from '@/models/backupProgress';
import {personalEntranceSchema} from '@/models/personalEntrance';
import {privateNoteSchema} from '@/models/privateNote';
import {savedPlaceSchema} from '@/models/savedPlace';

import {createProgressCounter, mapBatches} from './progressReporting';

const versionSchema = z.object({schemaVersion: z.int().positive()});
const recordListsSchema = z.object({
  places: z.array(z.unknown()),
  entrances: z.array(z.unknown()),
  notes: z.array(z.unknown()),
});
const activePlaceSchema = savedPlaceSchema.extend({deletedAt: z.null()});

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    const paths = result.error.issues.map(issue => issue.path.join('.'));
    throw new BackupError(
      'invalidPayload',
      `Invalid payload fields: ${paths.join(', ')}`,
    );
  }
  return result.data;
}

function assertValidReferences({places, entrances, notes}: PlaceRecords): void {
  const idLists = {
    places: places.map(place => place.id),
    entrances: entrances.map(entrance => entrance.placeId),
    notes: notes.map(note => note.placeId),
  };
  for (const [listName, placeIds] of Object.entries(idLists)) {
    const unusedPlaceIds = new Set(idLists.places);
    for (const placeId of placeIds) {
      if (!unusedPlaceIds.delete(placeId)) {
        throw new BackupError(
          'invalidPayload',
          `Duplicate or unknown place id in ${listName}: ${placeId}`,
        );
      }
    }
  }
}

/** Validates an incoming payload with the schemas that validate local writes. */
export async function parseBackupPayload(
  value: unknown,
  onProgress?: ProgressListener,
): Promise<BackupPayload> {
  // Checked first, because a newer version may have any other shape.
  const {schemaVersion} = parseValue(versionSchema, value);
  if (schemaVersion > BACKUP_SCHEMA_VERSION) {
    throw new BackupError(
      'newerVersion',
      `Unsupported schemaVersion: expected <= ${BACKUP_SCHEMA_VERSION}, received ${schemaVersion}`,
    );
  }

  const {places, entrances, notes} = parseValue(recordListsSchema, value);
  const advanceProgress = createProgressCounter(
    'validating',
    places.length + entrances.length + notes.length,
    onProgress,
  );

  async function parseRecords<Value>(
    schema: z.ZodType<Value>,
    items: unknown[],
  ): Promise<Value[]> {
    const batches = await mapBatches(items, advanceProgress, batch =>
      batch.map(item => parseValue(schema, item)),
    );
    return batches.flat();
  }

  const payload = {
    schemaVersion,
    places: await parseRecords(activePlaceSchema, places),
    entrances: await parseRecords(personalEntranceSchema, entrances),
    notes: await parseRecords(privateNoteSchema, notes),
  };
  assertValidReferences(payload);
  return payload;
}
