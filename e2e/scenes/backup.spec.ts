import {noop} from 'es-toolkit';

import {buildNumberedPlaces} from '../../dev/testing/backup/backupBuilders';
import {buildSamplePlaces} from '../../dev/testing/samplePlaces';
import {
  openSettingsRow,
  SNAPSHOTS_URL,
  uploadOtherSnapshot,
} from '../support/backupFlows';
import {captureScene} from '../support/captureScene';
import {test} from '../support/fixtures';
import {pressButton} from '../support/placeActions';

test('signed out', async ({page, phone}) => {
  await phone.openApp({
    settings: {expiredSession: {email: null, wasBackupEnabled: true}},
  });
  await openSettingsRow(page, 'Account & Backup');
  await captureScene(page, 'backup-stopped');

  await pressButton(page, 'Dismiss');
  await captureScene(page, 'backup-signed-out');
});

test('first backup', async ({page, phone, server}) => {
  await phone.openApp({
    account: await server.createAccount(),
    places: buildSamplePlaces(),
  });
  await openSettingsRow(page, 'Account & Backup');
  await captureScene(page, 'backup-never');

  await page.getByRole('switch').click();
  await captureScene(page, 'backup-enable');

  await pressButton(page, 'Turn on and back up');
  await page.getByText('No changes since then').waitFor();
  await captureScene(page, 'backup-confirmed');

  await page.route(SNAPSHOTS_URL, route =>
    route.request().method() === 'POST' ? undefined : route.fallback(),
  );
  await pressButton(page, 'Back up now');
  await captureScene(page, 'backup-uploading');
});

test('offline, with a long email address', async ({page, phone, server}) => {
  await phone.openApp({
    account: await server.createAccount(),
    places: buildSamplePlaces(),
    settings: {
      backupEnabled: true,
      email: 'christopher.vandenberg@dispatch.midwestrefrigeration.test',
    },
    switches: {isOffline: true},
  });
  await openSettingsRow(page, 'Account & Backup');
  await captureScene(page, 'backup-failed');

  await pressButton(page, /^Sign out/);
  await captureScene(page, 'backup-sign-out');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Delete account and cloud data');
  await pressButton(page, 'Delete account');
  await captureScene(page, 'backup-delete-account-failed');
});

test('account deletion with a revoked session', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  await phone.openApp({account});
  await openSettingsRow(page, 'Account & Backup');
  await pressButton(page, 'Delete account and cloud data');
  await server.callApi('POST', '/auth/sign-out', {token: account.token});
  await pressButton(page, 'Delete account');
  await page.getByText('Your account may still exist').waitFor();

  await captureScene(page, 'backup-delete-account-unconfirmed');
});

test('snapshot from another installation', async ({page, phone, server}) => {
  const account = await server.createAccount();
  await uploadOtherSnapshot(server, account, buildNumberedPlaces(128));
  await phone.openApp({account, places: buildSamplePlaces()});
  await openSettingsRow(page, 'Account & Backup');
  await page.getByRole('switch').click();
  await page.getByText('This account already has a backup').waitFor();
  await captureScene(page, 'backup-restore-offer');

  await pressButton(page, 'Turn on and back up');
  await page.getByText('Back up anyway').waitFor();
  await captureScene(page, 'backup-hold-prompt');

  await pressButton(page, 'Close');
  await captureScene(page, 'backup-held');
});

test('restore without a list', async ({page, phone, server}) => {
  const account = await server.createAccount();
  await phone.openApp({account});
  await openSettingsRow(page, 'Account & Backup');
  await pressButton(page, /^Restore/);
  await page.getByText('No backups yet').waitFor();
  await captureScene(page, 'backup-restore-empty');

  await phone.setSwitches({isOffline: true});
  await captureScene(page, 'backup-restore-offline');

  await page.route(SNAPSHOTS_URL, route => route.abort(), {times: 1});
  await phone.setSwitches({isOffline: false});
  await page.getByText('Could not load your backups').waitFor();
  await captureScene(page, 'backup-restore-error');

  await server.callApi('POST', '/auth/sign-out', {token: account.token});
  await pressButton(page, 'Try again');
  await page.getByText('Sign in to restore').waitFor();
  await captureScene(page, 'backup-restore-signed-out');
});

test('restore list', async ({page, phone, server}) => {
  const account = await server.createAccount();
  for (const placeCount of [121, 126, 128]) {
    await uploadOtherSnapshot(server, account, buildNumberedPlaces(placeCount));
  }
  await phone.openApp({account});
  await openSettingsRow(page, 'Account & Backup');
  const pendingRoute = new Promise<{continue: () => Promise<void>}>(resolve =>
    page.route(SNAPSHOTS_URL, resolve),
  );
  await pressButton(page, /^Restore/);
  await captureScene(page, 'backup-restore-loading');

  await (await pendingRoute).continue();
  await page.getByText('128 places').waitFor();
  await captureScene(page, 'backup-restore-list');

  await page.route(`${SNAPSHOTS_URL}/*`, noop);
  await pressButton(page, /128 places/);
  await captureScene(page, 'backup-restore-downloading');
});

test('restore preview', async ({page, phone, server}) => {
  const account = await server.createAccount();
  await uploadOtherSnapshot(server, account, buildNumberedPlaces(1280));
  await phone.openApp({
    account,
    places: [
      ...buildSamplePlaces(),
      {id: 'place-0', updatedAt: '2026-02-01T00:00:00.000Z'},
      {id: 'place-1', deletedAt: new Date().toISOString()},
    ],
  });
  await openSettingsRow(page, 'Account & Backup');
  await pressButton(page, /^Restore/);
  await pressButton(page, /1,280 places/);
  await page.getByRole('checkbox').waitFor();
  await captureScene(page, 'backup-restore-modes');

  await pressButton(page, 'Continue');
  await captureScene(page, 'backup-restore-confirm-merge');

  await pressButton(page, 'Go back');
  await page.getByRole('radio', {name: /^Replace/}).click();
  await pressButton(page, 'Continue');
  await captureScene(page, 'backup-restore-confirm-replace');

  await phone.setSwitches({databaseMode: 'writes-fail'});
  await pressButton(page, 'Replace');
  await page.getByText('Nothing was changed').waitFor();
  await captureScene(page, 'backup-restore-failed');

  // A transaction that never ends keeps the retry in progress.
  await page.evaluate(async () => {
    const connection = await window.preview.fakes.sql.openConnection();
    connection.runTransaction(() => new Promise(() => {}));
  });
  await pressButton(page, 'Continue');
  await pressButton(page, 'Replace');
  await captureScene(page, 'backup-restore-applying');
});
