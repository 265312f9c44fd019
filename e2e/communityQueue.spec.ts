import {
  fillContribution,
  listContributionRequests,
  openCommunityLayer,
  openMyContributions,
  publishPin,
} from './support/communityFlows';
import {expect, test} from './support/fixtures';
import type {Phone} from './support/phone';
import {pressButton} from './support/placeActions';
import type {ServerClient} from './support/serverClient';
import {buildPlaceAddress} from '../dev/testing/builders';
import {buildRecentPlaceSeed} from '../dev/testing/communityBuilders';

async function prepareCorrection(
  phone: Phone,
  server: ServerClient,
  sampleAddressName: string,
) {
  const address = buildPlaceAddress(sampleAddressName);
  const pinId = await publishPin(server, address);
  const account = await server.createAccount();
  await phone.openApp({...buildRecentPlaceSeed(address), account});
  await openCommunityLayer(phone.page);
  await pressButton(phone.page, 'Suggest correction');
  await fillContribution(phone, 'Dock on the alley');
  return {address, pinId, account};
}

test('a contribution made while the connection drops is sent on reconnection', async ({
  page,
  phone,
  server,
}) => {
  await prepareCorrection(phone, server, 'Athens Community Hall');
  await phone.setSwitches({isOffline: true});
  await pressButton(page, 'Send correction');
  await expect(page.getByText('Pending')).toBeVisible();

  await phone.setSwitches({isOffline: false});

  await expect(
    page.getByText('Dock on the alley', {exact: true}),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: 'Your pin'})).toBeDisabled();
});

test('a request that the server applied before the app was killed is accepted at the next open', async ({
  page,
  phone,
  server,
}) => {
  await prepareCorrection(phone, server, 'Berea Community Hall');
  let serverStatus: number | undefined;
  await page.route('**/api/contributions', async route => {
    if (serverStatus) {
      await route.continue();
    } else {
      serverStatus = (await route.fetch()).status();
    }
  });
  await pressButton(page, 'Send correction');
  await expect.poll(() => serverStatus).toBe(200);

  await phone.restartApp();

  await openMyContributions(page);
  await expect(page.getByText('Accepted', {exact: true})).toBeVisible();
  const keys = listContributionRequests(phone).map(
    request => request.headers()['idempotency-key'],
  );
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('a conflicting correction can be resent against the current pin', async ({
  page,
  phone,
  server,
}) => {
  const {address, pinId} = await prepareCorrection(
    phone,
    server,
    'Bryan Community Hall',
  );
  await publishPin(server, address, {label: 'West lobby', targetPinId: pinId});
  await pressButton(page, 'Send correction');

  await pressButton(page, 'Review and resend');
  await expect(page.getByRole('dialog').getByText('West lobby')).toBeVisible();
  await pressButton(page, 'Send correction');

  // A closing sheet is aria-hidden, but `getByText` still matches its text.
  await expect(page.getByRole('dialog', {includeHidden: true})).toHaveCount(0);
  await expect(
    page.getByText('Dock on the alley', {exact: true}),
  ).toBeVisible();
});

test('a revoked session signs out and keeps the contribution queued', async ({
  page,
  phone,
  server,
}) => {
  const {account} = await prepareCorrection(
    phone,
    server,
    'Celina Community Hall',
  );
  await server.callApi('POST', '/auth/sign-out', {token: account.token});

  await pressButton(page, 'Send correction');

  await expect(
    page.getByText('You were signed out. Sign in again and we’ll send this.'),
  ).toBeVisible();
  await expect(
    page.getByRole('heading', {name: 'Riverside Medical Supply'}),
  ).toBeVisible();
  expect(
    await phone.executeSql('SELECT uid, state FROM contributions'),
  ).toEqual([{uid: account.uid, state: 'pending_local'}]);
});
