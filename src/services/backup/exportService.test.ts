import {createDecipheriv, pbkdf2Sync} from 'node:crypto';

import fc from 'fast-check';

import {getSettings} from '@/database/settingsRepository';
import {createBackupPayload, groupRecordsByPlace} from '@/models/backupPayload';
import {savePlace} from '@/services/placeService';

import {deliverExport, prepareExport} from './exportService';
import {previewImport} from './importService';
import {readLocalPayload} from './localPayload';
import {applyRestore, previewRestore} from './restoreService';
import {activeRecordsArbitrary} from '../../../dev/testing/backup/arbitraries';
import {
  buildNumberedPlaces,
  buildPayload,
} from '../../../dev/testing/backup/backupBuilders';
import {buildPickedFile} from '../../../dev/testing/backup/backupFixtures';
import {dumpDatabase} from '../../../dev/testing/backup/databaseFaults';
import {buildPlaceAddress} from '../../../dev/testing/builders';
import {createTestContext} from '../../../dev/testing/createTestContext';

const PLACES = buildNumberedPlaces(2);

async function createExport() {
  const testContext = await createTestContext({
    isSignedIn: true,
    places: [
      ...PLACES,
      {deletedAt: '2026-02-01T00:00:00.000Z', entrance: {}, note: 'Deleted'},
    ],
  });
  return {
    ...testContext,
    preparedExport: await prepareExport(testContext.context),
  };
}

afterEach(() => jest.restoreAllMocks());

it('writes a file that node:crypto alone decrypts to the active places', async () => {
  const {file, recoveryKey} = (await createExport()).preparedExport;
  const {format, salt, iv, ciphertext} = JSON.parse(file.text);

  const key = pbkdf2Sync(
    recoveryKey,
    Buffer.from(salt, 'base64'),
    200_000,
    32,
    'sha256',
  );
  const bytes = Buffer.from(ciphertext, 'base64');
  const decipher = createDecipheriv(
    'aes-256-gcm',
    key,
    Buffer.from(iv, 'base64'),
  );
  decipher.setAuthTag(bytes.subarray(-16));
  const plaintext = Buffer.concat([
    decipher.update(bytes.subarray(0, -16)),
    decipher.final(),
  ]);

  expect(format).toBe('entrance-export-v1');
  expect(JSON.parse(plaintext.toString())).toEqual(buildPayload(PLACES));
});

it('generates a key of 24 Crockford Base32 characters', async () => {
  const {preparedExport} = await createExport();

  expect(preparedExport.recoveryKey).toMatch(/^[0-9A-HJKMNP-TV-Z]{24}$/);
});

it('uses a new key, salt and IV for each export', async () => {
  const {context, preparedExport} = await createExport();

  const values = [preparedExport, await prepareExport(context)].flatMap(
    ({recoveryKey, file}) => {
      const {salt, iv} = JSON.parse(file.text);
      return [recoveryKey, salt, iv];
    },
  );

  expect(new Set(values).size).toBe(6);
});

it('does not offer a file that Import cannot read', async () => {
  const {context, fakes} = await createTestContext({places: PLACES});
  jest
    .spyOn(fakes.crypto.subtle, 'encrypt')
    .mockResolvedValue(new ArrayBuffer(64));

  await expect(prepareExport(context)).rejects.toThrow(
    'Export verification failed',
  );
});

it('never stores the key', async () => {
  const {context, fakes, preparedExport} = await createExport();

  await deliverExport(context, {preparedExport, method: 'saveFile'});

  const storedData = [
    await dumpDatabase(fakes.sql),
    fakes.secureStorage,
    fakes.files,
  ];
  expect(JSON.stringify(storedData)).not.toContain(preparedExport.recoveryKey);
});

it('records the dataRevision that the delivered file contains', async () => {
  const {context, preparedExport} = await createExport();
  await savePlace(context, {address: buildPlaceAddress()});

  await deliverExport(context, {preparedExport, method: 'saveFile'});

  expect(await getSettings(context.database)).toMatchObject({
    dataRevision: 1,
    lastExport: {dataRevision: 0},
  });
});

it.each([
  ['canceled', 'saveFile'],
  ['canceled', 'shareFile'],
  ['completed', 'shareFile'],
] as const)('does not record a %s %s', async (dialogOutcome, method) => {
  const {context, fakes, preparedExport} = await createExport();
  fakes.files.dialogOutcome = dialogOutcome;

  await deliverExport(context, {preparedExport, method});

  expect((await getSettings(context.database)).lastExport).toBeNull();
});

it('round-trips any records through an export to another installation', async () => {
  const {context: exporter} = await createTestContext();
  const {context: importer} = await createTestContext();

  await fc.assert(
    fc.asyncProperty(activeRecordsArbitrary, async records => {
      const source = {payload: createBackupPayload(records), createdAt: ''};
      await applyRestore(exporter, {
        preview: await previewRestore(exporter, source),
        mode: 'replace',
      });

      const {file, recoveryKey} = await prepareExport(exporter);
      const preview = await previewImport(importer, {
        file: buildPickedFile(file.text),
        recoveryKey,
      });
      await applyRestore(importer, {preview, mode: 'replace'});

      const {payload} = await readLocalPayload(importer);
      expect(groupRecordsByPlace(payload)).toEqual(
        groupRecordsByPlace(records),
      );
    }),
    {numRuns: 25},
  );
});
