import {getSettings} from '@/database/settingsRepository';

import {runAutomaticBackup, runBackup} from './backupService';
import {applyRestore} from './restoreService';
import {previewSnapshot} from './snapshotService';
import {
  buildNumberedPlaces,
  buildPayload,
  buildSnapshotSummary,
} from '../../../dev/testing/backup/backupBuilders';
import {
  ACKNOWLEDGED_SNAPSHOT,
  listUploads,
  stubSnapshotRoutes,
} from '../../../dev/testing/backup/backupFixtures';
import {
  createTestContext,
  type TestContextOptions,
} from '../../../dev/testing/createTestContext';

const PLACES = buildNumberedPlaces(2);
const OTHER_SNAPSHOT = buildSnapshotSummary();
const HOLD = {reason: 'otherInstallation', snapshot: OTHER_SNAPSHOT} as const;

async function createBackupContext(options: TestContextOptions = {}) {
  const testContext = await createTestContext({
    isSignedIn: true,
    settings: {backupEnabled: true},
    places: PLACES,
    ...options,
  });
  stubSnapshotRoutes(testContext.api);
  return testContext;
}

it('uploads only the installation id and the payload', async () => {
  const {context, api} = await createBackupContext();

  await runBackup(context);

  expect(listUploads(api)).toEqual([
    {installationId: expect.any(String), payload: buildPayload(PLACES)},
  ]);
});

it('records the server time of the acknowledgement', async () => {
  const {context} = await createBackupContext();

  await runBackup(context);

  expect((await getSettings(context.database)).lastConfirmedBackupAt).toBe(
    ACKNOWLEDGED_SNAPSHOT.createdAt,
  );
});

it.each([{settings: {backupEnabled: false}}, {isSignedIn: false}])(
  'sends nothing with %j',
  async options => {
    const {context, api} = await createBackupContext(options);

    await runBackup(context);
    await runAutomaticBackup(context);

    expect(api.history).toHaveLength(0);
  },
);

it('records an offline attempt without a request', async () => {
  const {context, api} = await createBackupContext({isOnline: false});

  await expect(runBackup(context)).rejects.toThrow();

  expect((await getSettings(context.database)).backupFailureReason).toBe(
    'offline',
  );
  expect(api.history).toHaveLength(0);
});

it.each([
  [503, {code: 'service_unavailable'}, 'serverUnavailable'],
  [413, {code: 'too_many_places'}, 'tooManyPlaces'],
  [413, {code: 'payload_too_large'}, 'snapshotTooLarge'],
  [429, {code: 'rate_limited'}, 'rateLimited'],
  [200, {}, 'unexpected'],
])(
  'records status %i with %j as %s, and no time',
  async (status, body, backupFailureReason) => {
    const {context, api} = await createBackupContext();
    api.onPost('/snapshots').reply(status, body);

    await expect(runBackup(context)).rejects.toThrow();

    expect(await getSettings(context.database)).toMatchObject({
      backupFailureReason,
      lastConfirmedBackupAt: null,
    });
  },
);

it('records a failure when the token cannot be read', async () => {
  const {context, fakes} = await createBackupContext();
  jest
    .spyOn(fakes.secureStorage, 'getCredentials')
    .mockRejectedValue(new Error('Keystore is unavailable'));

  await expect(runAutomaticBackup(context)).rejects.toThrow();

  expect((await getSettings(context.database)).backupFailureReason).toBe(
    'unexpected',
  );
});

it('refuses more than 20,000 places without a request', async () => {
  const {context, api} = await createBackupContext({
    places: Array(20_001).fill({}),
  });

  await expect(runBackup(context)).rejects.toMatchObject({
    reason: 'tooManyPlaces',
  });

  expect(api.history).toHaveLength(0);
});

it('refuses more than 32 MB before uploading', async () => {
  const {context, api} = await createBackupContext({
    places: buildNumberedPlaces(32),
  });
  await context.database.execute(
    "UPDATE privateNotes SET text = printf('%.*c', 1024 * 1024, 'x')",
  );

  await expect(runBackup(context)).rejects.toMatchObject({
    reason: 'snapshotTooLarge',
  });

  expect(listUploads(api)).toHaveLength(0);
});

describe('when the newest snapshot is from another installation', () => {
  async function createHeldContext() {
    const testContext = await createBackupContext();
    stubSnapshotRoutes(testContext.api, [OTHER_SNAPSHOT]);
    return testContext;
  }

  it('holds an automatic backup', async () => {
    const {context, api} = await createHeldContext();

    await runAutomaticBackup(context);

    expect((await getSettings(context.database)).backupHold).toEqual(HOLD);
    expect(listUploads(api)).toEqual([]);
  });

  it('does not read the places of a held backup', async () => {
    const {context, fakes} = await createHeldContext();
    fakes.sql.failingStatementPattern = /FROM privateNotes/;

    expect(await runAutomaticBackup(context)).toMatchObject({status: 'held'});
  });

  it.each([
    ['the same', HOLD, 'acknowledged'],
    [
      'an earlier',
      {...HOLD, snapshot: buildSnapshotSummary({id: 'earlier'})},
      'held',
    ],
  ])(
    'applies consent given for %s snapshot only to that snapshot',
    async (_, acceptedHold, status) => {
      const {context} = await createHeldContext();

      expect(await runBackup(context, {acceptedHold})).toMatchObject({status});
    },
  );

  it('releases the hold once that snapshot is restored', async () => {
    const {context, api} = await createHeldContext();
    api
      .onGet('/snapshots/other-snapshot')
      .reply(200, {...OTHER_SNAPSHOT, payload: buildPayload([{}])});
    await runAutomaticBackup(context);

    const preview = await previewSnapshot(context, {
      snapshotId: OTHER_SNAPSHOT.id,
    });
    await applyRestore(context, {preview, mode: 'merge'});

    expect((await getSettings(context.database)).backupHold).toBeNull();
    expect(await runAutomaticBackup(context)).toMatchObject({
      status: 'acknowledged',
    });
  });
});
