import {
  confirmRestore,
  getVisibleText,
  listServerSnapshots,
  openSettingsRow,
  readPlaceRows,
  SNAPSHOTS_URL,
  uploadOtherSnapshot,
} from './support/backupFlows';
import {expect, test} from './support/fixtures';
import type {Phone} from './support/phone';
import {pressButton} from './support/placeActions';
import {openSavedTab} from './support/savedFlows';
import type {Account} from './support/serverClient';
import {buildNumberedPlaces} from '../dev/testing/backup/backupBuilders';
import {buildSamplePlaces} from '../dev/testing/samplePlaces';

async function openAppAndBackUp(phone: Phone, account: Account) {
  await phone.openApp({account, places: buildSamplePlaces()});
  await openSettingsRow(phone.page, 'Account & Backup');
  await phone.page.getByRole('switch').click();
  await pressButton(phone.page, 'Turn on and back up');
  await phone.page.getByText('Backup complete').waitFor();
}

async function renamePlace(phone: Phone, name: string) {
  const {page} = phone;
  await phone.restartApp();
  await openSavedTab(page);
  await pressButton(page, /^Northgate Dental/);
  await pressButton(page, 'Rename');
  await page.getByRole('dialog').getByRole('textbox').fill(name);
  await page.keyboard.press('Enter');
  await page.getByRole('heading', {name}).waitFor();
  await pressButton(page, 'Back');
}

async function readLastConfirmedBackupAt(phone: Phone) {
  const [row] = await phone.executeSql(
    "SELECT jsonValue FROM settings WHERE name = 'lastConfirmedBackupAt'",
  );
  return JSON.parse(String(row?.jsonValue));
}

test('acceptance check 8: edits create no snapshot while backup is off', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  await phone.openApp({account, places: buildSamplePlaces()});

  await renamePlace(phone, 'Northgate Orthodontics');
  await page.clock.setSystemTime(Date.now() + 48 * 60 * 60 * 1000);
  await phone.restartApp();
  await openSettingsRow(page, 'Account & Backup');

  await expect(page.getByText('Last confirmed backup: Never')).toBeVisible();
  expect(await listServerSnapshots(server, account)).toEqual([]);
  expect(
    phone.apiRequests.filter(request => request.url().includes('/snapshots')),
  ).toEqual([]);
});

for (const {moment, isStored} of [
  {moment: 'before', isStored: false},
  {moment: 'after', isStored: true},
]) {
  test(`acceptance check 9: a connection lost ${moment} the server stores the snapshot leaves the time unchanged`, async ({
    page,
    phone,
    server,
  }) => {
    const account = await server.createAccount();
    await openAppAndBackUp(phone, account);
    const previousBackupAt = await readLastConfirmedBackupAt(phone);
    await renamePlace(phone, 'Northgate Orthodontics');
    await openSettingsRow(page, 'Account & Backup');
    await page.route(SNAPSHOTS_URL, async route => {
      if (route.request().method() !== 'POST') {
        return route.fallback();
      }
      if (isStored) {
        await route.fetch();
      }
      await route.abort('connectionreset');
    });

    await pressButton(page, 'Back up now');

    await expect(page.getByRole('alert')).toContainText(
      'The last backup failed',
    );
    expect(await readLastConfirmedBackupAt(phone)).toBe(previousBackupAt);
    expect(await listServerSnapshots(server, account)).toHaveLength(
      isStored ? 2 : 1,
    );

    await page.unroute(SNAPSHOTS_URL);
    await pressButton(page, 'Back up now');

    await expect(page.getByText('No changes since then')).toBeVisible();
    const snapshots = await listServerSnapshots(server, account);
    expect(snapshots.map(snapshot => snapshot.createdAt)).toEqual([
      await readLastConfirmedBackupAt(phone),
      previousBackupAt,
    ]);
  });
}

test('acceptance check 11: a second phone merges the latest snapshot, and later edits do not sync', async ({
  phone,
  secondPhone,
  server,
}) => {
  const account = await server.createAccount();
  await openAppAndBackUp(phone, account);
  const backedUpRows = await readPlaceRows(phone);
  const secondPage = secondPhone.page;
  await secondPhone.openApp({account});

  await openSettingsRow(secondPage, 'Account & Backup');
  await pressButton(secondPage, /^Restore/);
  await pressButton(secondPage, /5 places/);
  await confirmRestore(secondPage, 'Merge');

  await expect(
    secondPage.getByRole('button', {name: /^Northgate Dental/}),
  ).toBeVisible();

  await renamePlace(phone, 'Northgate Orthodontics');
  await phone.restartApp();
  await secondPhone.restartApp();

  expect(await readPlaceRows(secondPhone)).toEqual(backedUpRows);
  expect(await listServerSnapshots(server, account)).toHaveLength(1);
});

test('backs up a change at the first launch after 24 hours', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  await openAppAndBackUp(phone, account);
  await renamePlace(phone, 'Northgate Orthodontics');

  await page.clock.setSystemTime(Date.now() + 25 * 60 * 60 * 1000);
  await phone.restartApp();
  await page.getByRole('tab', {name: 'Settings'}).click();

  await expect(page.getByText('5 places, backed up')).toBeVisible();
  expect(await listServerSnapshots(server, account)).toHaveLength(2);
});

test('warns when another installation has evicted the snapshot', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  await openAppAndBackUp(phone, account);

  for (const placeCount of [1, 2, 3, 4, 5]) {
    await uploadOtherSnapshot(server, account, buildNumberedPlaces(placeCount));
  }
  await pressButton(page, 'Back');

  await expect(
    getVisibleText(page, 'This phone’s backup is gone'),
  ).toBeVisible();
});

test('says that backups have stopped after the session is revoked', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  await openAppAndBackUp(phone, account);
  const expectedRows = await readPlaceRows(phone);

  await server.callApi('POST', '/auth/sign-out', {token: account.token});
  await phone.restartApp();
  await page.getByRole('tab', {name: 'Settings'}).click();

  await expect(
    page.getByRole('button', {name: /^Backups have stopped/}),
  ).toBeVisible();
  expect(await readPlaceRows(phone)).toEqual(expectedRows);
});

test('deleting the account keeps local data', async ({page, phone, server}) => {
  await openAppAndBackUp(phone, await server.createAccount());
  const expectedRows = await readPlaceRows(phone);

  await pressButton(page, 'Delete account and cloud data');
  await pressButton(page, 'Delete account');
  await page.getByText('Account deleted').waitFor();
  await pressButton(page, 'Back');

  await expect(page.getByText('5 places, only on this phone')).toBeVisible();
  expect(await readPlaceRows(phone)).toEqual(expectedRows);
});
