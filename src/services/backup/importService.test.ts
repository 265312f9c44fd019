import fc from 'fast-check';

import {encryptText} from './exportCipher';
import {previewImport} from './importService';
import {webCrypto} from '../../../dev/fakes/webCrypto';
import {
  buildPickedFile,
  VERSION_1_EXPORT_TEXT,
  VERSION_1_RECOVERY_KEY,
} from '../../../dev/testing/backup/backupFixtures';
import {dumpDatabase} from '../../../dev/testing/backup/databaseFaults';
import version1Export from '../../../dev/testing/backup/version1/export.json';
import version1Payload from '../../../dev/testing/backup/version1/payload.json';
import {
  createTestContext,
  type TestContext,
} from '../../../dev/testing/createTestContext';

let testContext: TestContext;
beforeEach(async () => {
  testContext = await createTestContext({places: [{note: 'Local note'}]});
});

async function readPayload(text: string, recoveryKey = VERSION_1_RECOVERY_KEY) {
  const preview = await previewImport(testContext.context, {
    file: buildPickedFile(text),
    recoveryKey,
  });
  return preview.source.payload;
}

function buildFileText(overrides: object) {
  return JSON.stringify({...version1Export, ...overrides});
}

async function encryptFileText(plaintext: string) {
  return buildFileText(
    await encryptText(webCrypto, plaintext, VERSION_1_RECOVERY_KEY),
  );
}

it.each([
  ['unchanged', VERSION_1_EXPORT_TEXT],
  ['re-indented', JSON.stringify(version1Export, null, '\t')],
  ['with an invalid createdAt', buildFileText({createdAt: '11/2/2026 14:00'})],
  ['with a byte order mark', `\ufeff${VERSION_1_EXPORT_TEXT}`],
  [
    'with CRLF',
    `${JSON.stringify(version1Export, null, 2)}\n`.replaceAll('\n', '\r\n'),
  ],
])('reads the version 1 export %s', async (_, text) => {
  expect(await readPayload(text)).toEqual(version1Payload);
});

it.each([
  '7KQ0-M9XD-4TW1-B6RN-C3VF-8YGP',
  ' 7kq0 m9xd 4tw1\nb6rn c3vf 8ygp ',
  '7KQO-M9XD-4TWI-B6RN-C3VF-8YGP',
  '7kqo–m9xd–4twl–b6rn–c3vf–8ygp',
  '“7KQ0. M9XD. 4TW1. B6RN. C3VF. 8YGP”',
])('accepts the key as %j', async recoveryKey => {
  expect(await readPayload(VERSION_1_EXPORT_TEXT, recoveryKey)).toEqual(
    version1Payload,
  );
});

it.each(['', '7KQ0', '7KQ0M9XD4TW1B6RNC3VF8YGQ'])(
  'rejects the wrong key %j',
  async recoveryKey => {
    await expect(
      readPayload(VERSION_1_EXPORT_TEXT, recoveryKey),
    ).rejects.toMatchObject({reason: 'decryptionFailed'});
  },
);

it.each([
  ['an empty file', ''],
  ['a truncated file', VERSION_1_EXPORT_TEXT.slice(0, -20)],
  ['JSON null', 'null'],
  ['deeply nested JSON', '['.repeat(100_000) + ']'.repeat(100_000)],
  ['another format', buildFileText({format: 'other-v1'})],
  ['an empty IV', buildFileText({iv: ''})],
  [
    'a truncated ciphertext',
    buildFileText({ciphertext: version1Export.ciphertext.slice(0, 400)}),
  ],
])('rejects %s', async (_, text) => {
  await expect(readPayload(text)).rejects.toMatchObject({
    reason: 'decryptionFailed',
  });
});

it.each([
  ['not JSON', 'decryptionFailed'],
  ['{"schemaVersion": 1}', 'decryptionFailed'],
  ['{"schemaVersion": 2}', 'newerVersion'],
])('rejects the plaintext %s as %s', async (plaintext, reason) => {
  await expect(
    readPayload(await encryptFileText(plaintext)),
  ).rejects.toMatchObject({reason});
});

it('reports a newer format whatever its shape', async () => {
  await expect(
    readPayload('{"format": "entrance-export-v2"}'),
  ).rejects.toMatchObject({reason: 'newerVersion'});
});

it('does not report an unreadable file as a wrong key', async () => {
  const readError = new Error('ENOENT');
  const file = {
    ...buildPickedFile(''),
    readText: () => Promise.reject(readError),
  };

  await expect(
    previewImport(testContext.context, {
      file,
      recoveryKey: VERSION_1_RECOVERY_KEY,
    }),
  ).rejects.toBe(readError);
});

it('refuses a file over 64 MB without reading it', async () => {
  const file = {
    name: 'video.mp4',
    sizeBytes: 64 * 1024 * 1024 + 1,
    readText: jest.fn(),
  };

  await expect(
    previewImport(testContext.context, {file, recoveryKey: ''}),
  ).rejects.toMatchObject({reason: 'fileTooLarge'});

  expect(file.readText).not.toHaveBeenCalled();
});

it('gives the original payload or a clear error for a fuzzed file, and changes no data', async () => {
  const initialDump = await dumpDatabase(testContext.fakes.sql);
  const splicedTexts = fc
    .tuple(
      fc.nat(VERSION_1_EXPORT_TEXT.length),
      fc.nat(8),
      fc.string({unit: 'binary-ascii'}),
    )
    .map(
      ([index, deleteCount, insertion]) =>
        VERSION_1_EXPORT_TEXT.slice(0, index) +
        insertion +
        VERSION_1_EXPORT_TEXT.slice(index + deleteCount),
    );
  const alteredFieldTexts = fc
    .tuple(fc.constantFrom(...Object.keys(version1Export)), fc.jsonValue())
    .map(([fieldName, value]) => buildFileText({[fieldName]: value}));

  await fc.assert(
    fc.asyncProperty(
      fc.oneof(
        splicedTexts,
        alteredFieldTexts,
        fc.json(),
        fc.string({unit: 'binary'}),
      ),
      async text => {
        const outcome = await readPayload(text).catch(error => error.reason);

        expect([
          version1Payload,
          'decryptionFailed',
          'newerVersion',
        ]).toContainEqual(outcome);
      },
    ),
    {numRuns: 250},
  );

  expect(await dumpDatabase(testContext.fakes.sql)).toEqual(initialDump);
});
