import fc from 'fast-check';

import {BackupError} from '@/models/backupError';

import {parseBackupPayload} from './payloadParser';
import {applyRestore, previewRestore} from './restoreService';
import {
  buildNumberedPlaces,
  buildPayload,
} from '../../../dev/testing/backup/backupBuilders';
import {createTestContext} from '../../../dev/testing/createTestContext';

const PAYLOAD = buildPayload(buildNumberedPlaces(1));
const [PLACE] = PAYLOAD.places;
const [ENTRANCE] = PAYLOAD.entrances;
const [NOTE] = PAYLOAD.notes;

it.each([
  ['a missing list', {notes: undefined}],
  ['schemaVersion 0', {schemaVersion: 0}],
  ['a duplicate place', {places: [PLACE, PLACE]}],
  ['a duplicate note', {notes: [NOTE, NOTE]}],
  ['a deleted place', {places: [{...PLACE, deletedAt: PLACE?.updatedAt}]}],
  [
    'an entrance without its place',
    {entrances: [{...ENTRANCE, placeId: 'unknown'}]},
  ],
  ['an entrance with one coordinate', {entrances: [{...ENTRANCE, lon: null}]}],
  ['a latitude out of range', {entrances: [{...ENTRANCE, lat: 91}]}],
  ['an invalid timestamp', {notes: [{...NOTE, updatedAt: 'yesterday'}]}],
])('rejects a payload with %s', async (_, overrides) => {
  await expect(
    parseBackupPayload({...PAYLOAD, ...overrides}),
  ).rejects.toMatchObject({reason: 'invalidPayload'});
});

it('reports a newer schemaVersion whatever its shape', async () => {
  await expect(
    parseBackupPayload({schemaVersion: 2, records: {}}),
  ).rejects.toMatchObject({reason: 'newerVersion'});
});

it('names an invalid field without its value', async () => {
  const notes = [{...NOTE, text: 'private '.repeat(300)}];

  await expect(parseBackupPayload({...PAYLOAD, notes})).rejects.toMatchObject({
    message: 'Invalid payload fields: text',
  });
});

it('rejects a payload with a fuzzed field, or returns one that can be applied', async () => {
  const {context} = await createTestContext();
  const fields = (['places', 'entrances', 'notes'] as const).flatMap(listName =>
    Object.keys(PAYLOAD[listName][0]!).map(fieldName => ({
      listName,
      fieldName,
    })),
  );
  const values = fc.oneof(
    fc.jsonValue(),
    fc.string({unit: 'binary'}),
    fc.double(),
  );

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...fields),
      values,
      async ({listName, fieldName}, value) => {
        const record = {...PAYLOAD[listName][0], [fieldName]: value};

        const [result] = await Promise.allSettled([
          parseBackupPayload({...PAYLOAD, [listName]: [record]}),
        ]);

        if (result.status === 'rejected') {
          expect(result.reason).toBeInstanceOf(BackupError);
        } else {
          const preview = await previewRestore(context, {
            payload: result.value,
            createdAt: '',
          });
          await applyRestore(context, {preview, mode: 'replace'});
        }
      },
    ),
    {numRuns: 500},
  );
});
