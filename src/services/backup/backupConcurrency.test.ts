import {getSettings} from '@/database/settingsRepository';
import {
  hasChangesSinceBackup,
  isLastSnapshotMissing,
} from '@/models/backupPolicy';
import {SIGNED_OUT_BACKUP_SETTINGS} from '@/models/backupSettings';
import {signIn, signOut} from '@/services/account/accountService';
import {SignedOutError} from '@/services/account/session';
import {recordVisit, savePlace} from '@/services/placeService';

import {cancelBackup, runBackup, setBackupEnabled} from './backupService';
import {listSnapshots} from './snapshotService';
import {
  ACKNOWLEDGED_SNAPSHOT,
  listUploads,
  stubSnapshotRoutes,
} from '../../../dev/testing/backup/backupFixtures';
import {buildPlaceAddress} from '../../../dev/testing/builders';
import {
  createTestContext,
  type TestContext,
} from '../../../dev/testing/createTestContext';
import {deferReply} from '../../../dev/testing/deferReply';

let context: TestContext['context'];
let api: TestContext['api'];

beforeEach(async () => {
  ({context, api} = await createTestContext({
    isSignedIn: true,
    settings: {backupEnabled: true},
    places: [{id: 'place'}],
  }));
});

async function startUpload() {
  api.onGet('/snapshots').replyOnce(200, []);
  const pendingRequest = deferReply(api.onPost('/snapshots'));
  const outcome = runBackup(context).catch(error => error);
  const sendReply = await pendingRequest;
  return function finishUpload(status = 201) {
    sendReply(status, ACKNOWLEDGED_SNAPSHOT);
    return outcome;
  };
}

async function switchAccount() {
  api
    .onPost('/auth/verify')
    .reply(200, {uid: 'other-uid', token: 'other-token'});
  await signOut(context);
  await signIn(context, {email: 'other@doormark.test', code: '123456'});
}

it('treats an edit during an upload as not backed up', async () => {
  const finishUpload = await startUpload();

  await savePlace(context, {address: buildPlaceAddress()});
  await finishUpload();

  expect(await getSettings(context.database)).toMatchObject({
    dataRevision: 1,
    lastBackup: {dataRevision: 0},
  });
});

it('does not treat a visit during an upload as a change', async () => {
  const finishUpload = await startUpload();

  await recordVisit(context, 'place');
  await finishUpload();

  expect(hasChangesSinceBackup(await getSettings(context.database))).toBe(
    false,
  );
});

it('shares one upload between concurrent calls', async () => {
  stubSnapshotRoutes(api);

  await Promise.all([runBackup(context), runBackup(context)]);

  expect(listUploads(api)).toHaveLength(1);
});

it.each([201, 401, 503])(
  'does not apply a late %i response to the next account',
  async status => {
    const finishUpload = await startUpload();

    await switchAccount();
    await finishUpload(status);

    expect(await getSettings(context.database)).toMatchObject({
      ...SIGNED_OUT_BACKUP_SETTINGS,
      uid: 'other-uid',
    });
  },
);

it.each([
  ['backup is turned off', () => setBackupEnabled(context, false)],
  [
    'another account opts in',
    () => switchAccount().then(() => setBackupEnabled(context, true)),
  ],
])(
  'uploads nothing when %s during the snapshot list request',
  async (_, interrupt) => {
    const pendingRequest = deferReply(api.onGet('/snapshots'));
    const outcome = Promise.allSettled([runBackup(context)]);
    const sendReply = await pendingRequest;

    await interrupt();
    sendReply(200, []);
    await outcome;

    expect(listUploads(api)).toEqual([]);
  },
);

it('uploads nothing when backup is turned off while the places are read', async () => {
  stubSnapshotRoutes(api);

  await runBackup(context, {
    onProgress: progress => {
      if (progress?.stage === 'reading' && progress.fraction === 1) {
        setBackupEnabled(context, false);
      }
    },
  });

  expect(listUploads(api)).toEqual([]);
});

it('aborts a canceled upload without recording a failure', async () => {
  const finishUpload = await startUpload();

  cancelBackup(context);
  await finishUpload();

  expect(await getSettings(context.database)).toMatchObject({
    backupFailureReason: null,
    lastBackup: null,
  });
});

it('does not hold the retry of an upload whose acknowledgement was lost', async () => {
  const finishUpload = await startUpload();
  await finishUpload(504);
  const installationId = String(listUploads(api)[0]?.installationId);
  stubSnapshotRoutes(api, [{...ACKNOWLEDGED_SNAPSHOT, installationId}]);

  expect(await runBackup(context)).toMatchObject({status: 'acknowledged'});
});

it('does not report a snapshot as missing from a list that predates it', async () => {
  const finishUpload = await startUpload();
  const pendingRequest = deferReply(api.onGet('/snapshots'));
  const snapshots = listSnapshots(context);
  const sendReply = await pendingRequest;

  await finishUpload();
  sendReply(200, []);
  await snapshots;

  expect(isLastSnapshotMissing(await getSettings(context.database))).toBe(
    false,
  );
});

it('refuses an opt-in that arrives after a sign-out', async () => {
  await signOut(context);

  await expect(setBackupEnabled(context, true)).rejects.toThrow(SignedOutError);
});
