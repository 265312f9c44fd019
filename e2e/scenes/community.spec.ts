import {
  buildCachedPin,
  buildConflictingContribution,
  buildContribution,
  buildRecentPlaceSeed,
  buildServerPin,
} from '../../dev/testing/communityBuilders';
import {captureScene} from '../support/captureScene';
import {fillContribution, openCommunityLayer} from '../support/communityFlows';
import {expect, test} from '../support/fixtures';
import {openPlace, pressButton, resumeApp} from '../support/placeActions';

const PINS_URL = '**/api/pins?*';
const PLACE_SEED = buildRecentPlaceSeed({entrance: {}});

test.beforeEach(async ({page}) => {
  await page.route(PINS_URL, route =>
    route.fulfill({json: {pin: buildServerPin()}}),
  );
});

test('community pin, signed out', async ({page, phone}) => {
  await phone.openApp(PLACE_SEED);
  await openCommunityLayer(page);
  await expect(page.getByText('Fetched at')).toBeVisible();
  await captureScene(page, 'community-pin');

  await pressButton(page, 'Confirm');
  await captureScene(page, 'community-needs-account');
});

test('cached pin, offline', async ({page, phone}) => {
  await phone.openApp({
    ...PLACE_SEED,
    rowsByTable: {
      communityPinCache: [
        buildCachedPin({
          label: 'Second loading dock behind the parking garage, past the gate',
        }),
      ],
    },
    switches: {isOffline: true},
  });
  await openCommunityLayer(page);
  await expect(page.getByText('may be outdated')).toBeVisible();
  await captureScene(page, 'community-offline-cached');

  await pressButton(page, 'More actions');
  await pressButton(page, 'Contribute');
  await captureScene(page, 'community-needs-connection');
});

test('confirmed pin that cannot be refreshed', async ({page, phone}) => {
  await page.route(PINS_URL, route => route.abort());
  const pin = buildCachedPin();
  await phone.openApp({
    ...PLACE_SEED,
    rowsByTable: {
      communityPinCache: [pin],
      pinRoles: [{communityPinId: pin.communityPinId, role: 'confirmer'}],
    },
  });
  await openCommunityLayer(page);
  await expect(page.getByText('may be outdated')).toBeVisible();
  await captureScene(page, 'community-failed-cached');
});

test('no cached pin', async ({page, phone}) => {
  await page.route(PINS_URL, () => {});
  await phone.openApp(PLACE_SEED);
  await openCommunityLayer(page);
  await captureScene(page, 'community-loading');

  await page.route(PINS_URL, route => route.abort());
  await phone.restartApp();
  await openCommunityLayer(page);
  await expect(page.getByText('Could not load')).toBeVisible();
  await captureScene(page, 'community-failed');

  await phone.setSwitches({isOffline: true});
  await captureScene(page, 'community-offline-empty');
});

test('place that the user added', async ({page, phone}) => {
  await phone.openApp(buildRecentPlaceSeed({providerRef: null}));
  await openCommunityLayer(page);
  await captureScene(page, 'community-added-place');
});

test('new entrance', async ({page, phone, server}) => {
  await page.route(PINS_URL, route => route.fulfill({json: {pin: null}}));
  await phone.openApp({
    ...PLACE_SEED,
    account: await server.createAccount(),
    switches: {mapMode: 'no-key'},
  });
  await openCommunityLayer(page);
  await expect(page.getByText('No community pin yet')).toBeVisible();
  await captureScene(page, 'community-empty');

  await pressButton(page, 'Share new entrance');
  await page
    .getByRole('textbox', {name: 'Public label'})
    .fill('Gate code 4821');
  await pressButton(page, 'Share entrance');
  await captureScene(page, 'community-contribute-warnings');
});

test('correction', async ({page, phone, server}) => {
  await phone.openApp({...PLACE_SEED, account: await server.createAccount()});
  await openCommunityLayer(page);
  await pressButton(page, 'Suggest correction');
  await fillContribution(phone, 'Dock on the alley');
  await captureScene(page, 'community-contribute');

  await pressButton(page, 'Close');
  await captureScene(page, 'community-contribute-discard');
});

test('Contribute before the pin is known', async ({page, phone, server}) => {
  await page.route(PINS_URL, () => {});
  await phone.openApp({...PLACE_SEED, account: await server.createAccount()});
  await openPlace(page);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Contribute');
  await expect(page.getByLabel('Loading community pin').last()).toBeVisible();
  await captureScene(page, 'community-contribute-loading');
});

test('correction with an expired session', async ({page, phone, server}) => {
  await phone.openApp({...PLACE_SEED, account: await server.createAccount()});
  await openCommunityLayer(page);
  await pressButton(page, 'Suggest correction');
  await fillContribution(phone, 'Dock on the alley');
  await page.evaluate(key => {
    localStorage.removeItem(key);
    window.dispatchEvent(new StorageEvent('storage', {key}));
  }, 'preview.credentials');
  await resumeApp(page);
  await expect(page.getByText('Sign in to send', {exact: true})).toBeVisible();
  await expect(page.getByText('still on this phone')).toBeHidden();
  await captureScene(page, 'community-contribute-signed-out');
});

test('queued correction', async ({page, phone, server}) => {
  await page.route('**/api/contributions', route => route.abort());
  const account = await server.createAccount();
  await phone.openApp({
    ...PLACE_SEED,
    account,
    rowsByTable: {contributions: [buildContribution({uid: account.uid})]},
  });
  await openCommunityLayer(page);
  await expect(page.getByText('Pending')).toBeVisible();
  await captureScene(page, 'community-pending');
});

test('conflict', async ({page, phone, server}) => {
  const account = await server.createAccount();
  await phone.openApp({
    ...PLACE_SEED,
    account,
    rowsByTable: {
      contributions: [buildConflictingContribution({uid: account.uid})],
    },
  });
  await openCommunityLayer(page);
  await expect(page.getByText('Rejected')).toBeVisible();
  await captureScene(page, 'community-rejected');

  await pressButton(page, 'Review and resend');
  await expect(page.getByText('This is the community pin now')).toBeVisible();
  await captureScene(page, 'community-resend');
});
