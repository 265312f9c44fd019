import {
  fillContribution,
  listContributionRequests,
  openCommunityLayer,
  publishPin,
  requestCode,
} from './support/communityFlows';
import {expect, test} from './support/fixtures';
import {openPlace, pressButton} from './support/placeActions';
import {openSavedTab} from './support/savedFlows';
import {createUniqueEmail} from './support/serverClient';
import {buildPlaceAddress} from '../dev/testing/builders';
import {buildRecentPlaceSeed} from '../dev/testing/communityBuilders';

const COORDINATES_PATTERN = /\d+\.\d{5}, -\d+\.\d{5}/;

test('acceptance check 4: a correction leaves the personal entrance unchanged', async ({
  page,
  phone,
  server,
}) => {
  const address = buildPlaceAddress('Akron Community Hall');
  await publishPin(server, address);
  await phone.openApp({
    ...buildRecentPlaceSeed(address),
    account: await server.createAccount(),
  });
  await openPlace(page);
  await pressButton(page, 'Set my entrance');
  await expect(page.getByTestId('center-pin')).toBeVisible();
  await phone.dragMap({x: -30, y: 60});
  await pressButton(page, 'Save my entrance');
  await expect(
    page.getByRole('button', {name: 'Move my entrance'}),
  ).toBeVisible();
  const entranceText = await page.getByText(COORDINATES_PATTERN).innerText();
  const entranceRows = await phone.executeSql(
    'SELECT * FROM personalEntrances',
  );

  await page.getByRole('tab', {name: 'Community'}).click();
  await pressButton(page, 'Suggest correction');
  await pressButton(page, 'Start from my entrance');
  await fillContribution(phone, 'Dock on the alley');
  await pressButton(page, 'Send correction');

  await expect(page.getByText('Correction sent. Thank you!')).toBeVisible();
  await expect(
    page.getByText('Dock on the alley', {exact: true}),
  ).toBeVisible();
  expect(entranceText).not.toContain(
    await page.getByText(COORDINATES_PATTERN).innerText(),
  );
  await page.getByRole('tab', {name: 'Mine'}).click();
  await expect(page.getByText(COORDINATES_PATTERN)).toHaveText(entranceText);
  expect(await phone.executeSql('SELECT * FROM personalEntrances')).toEqual(
    entranceRows,
  );
});

test('acceptance check 5: a contribution’s payload has no private text', async ({
  page,
  phone,
  server,
}) => {
  const address = buildPlaceAddress('Alliance Community Hall');
  await phone.openApp({
    ...buildRecentPlaceSeed({
      ...address,
      note: 'ring bell twice',
      entrance: {label: 'Staff door'},
    }),
    account: await server.createAccount(),
  });
  await openPlace(page);

  await pressButton(page, 'More actions');
  await pressButton(page, 'Contribute');
  await pressButton(page, 'Start from my entrance');
  await pressButton(page, 'Share entrance');

  await expect(page.getByText('Entrance shared. Thank you!')).toBeVisible();
  expect(
    listContributionRequests(phone).map(request => request.postDataJSON()),
  ).toEqual([
    {
      placeKey: address.providerRef,
      lat: expect.any(Number),
      lon: expect.any(Number),
      label: null,
    },
  ]);
  const traffic = phone.apiRequests.map(request => [
    request.url(),
    request.postData(),
  ]);
  expect(JSON.stringify(traffic)).not.toMatch(/bell|Staff|Riverside/);
});

test('acceptance check 6: three saved places open in airplane mode', async ({
  page,
  phone,
}) => {
  const places = [
    {name: 'Columbus City Hall', pinLabel: 'Deliveries at the Front St door'},
    {name: 'Cincinnati Music Hall', pinLabel: 'Stage door on Central Pkwy'},
    {name: 'West Side Market', pinLabel: 'Vendor dock behind the arcade'},
  ];
  await phone.openApp({
    places: places.map(({name}, index) => ({
      ...buildPlaceAddress(name),
      customName: name,
      entrance: {label: `Gate ${index}`},
      note: `Ask at desk ${index}`,
    })),
  });
  await openSavedTab(page);
  for (const {name} of places) {
    await openPlace(page, name);
    await pressButton(page, 'Back');
  }
  await expect
    .poll(() => phone.executeSql('SELECT * FROM communityPinCache'))
    .toHaveLength(3);

  await phone.setSwitches({isOffline: true});
  await phone.restartApp();
  const requestCount = phone.apiRequests.length;

  await openSavedTab(page);
  for (const [index, {name, pinLabel}] of places.entries()) {
    await openPlace(page, name);
    await expect(page.getByRole('heading', {name})).toBeVisible();
    for (const text of [
      `Gate ${index}`,
      `Ask at desk ${index}`,
      COORDINATES_PATTERN,
    ]) {
      await expect(page.getByText(text).filter({visible: true})).toHaveCount(1);
    }
    await page.getByRole('tab', {name: 'Community'}).click();
    await expect(page.getByText(pinLabel)).toBeVisible();
    await expect(
      page.getByText(/^Saved .+\s[AP]M, may be outdated$/),
    ).toBeVisible();
    await pressButton(page, 'Back');
  }
  expect(phone.apiRequests).toHaveLength(requestCount);
});

test('a second phone sees a correction live', async ({
  page,
  phone,
  secondPhone,
  server,
}) => {
  const address = buildPlaceAddress('Amherst Community Hall');
  await publishPin(server, address);
  await secondPhone.openApp(buildRecentPlaceSeed(address));
  const announcements: unknown[] = [];
  secondPhone.page.on('websocket', socket =>
    socket.on('framereceived', ({payload}) =>
      announcements.push(JSON.parse(String(payload))),
    ),
  );
  await openPlace(secondPhone.page);
  await pressButton(secondPhone.page, 'View the community pin');
  // The app fetches the pin a second time once its socket is open.
  await expect.poll(() => secondPhone.apiRequests.length).toBeGreaterThan(1);
  await phone.openApp({
    ...buildRecentPlaceSeed(address),
    account: await server.createAccount(),
  });
  await openCommunityLayer(page);

  await pressButton(page, 'Suggest correction');
  await fillContribution(phone, 'Dock on the alley');
  await pressButton(page, 'Send correction');

  await expect(secondPhone.page.getByText('Dock on the alley')).toBeVisible();
  expect(announcements).toEqual([{placeKey: address.providerRef}]);
});

test('signing in with the emailed code returns to the pin, which one tap confirms', async ({
  page,
  phone,
  server,
}) => {
  const address = buildPlaceAddress('Ashland Community Hall');
  await publishPin(server, address);
  const email = createUniqueEmail();
  await phone.openApp(buildRecentPlaceSeed(address));
  await openCommunityLayer(page);

  await pressButton(page, 'Confirm');
  await pressButton(page, 'Sign in');
  await requestCode(page, ` ${email.toUpperCase()} `);
  await page
    .getByRole('textbox', {name: '6-digit code'})
    .fill(await server.readSignInCode(email));
  await pressButton(page, 'Confirm');

  await expect(page.getByText('1 confirmation ·')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Confirmed'})).toBeDisabled();
});
