import {expect, test} from './support/fixtures';

const OHIO = {selectedState: 'OH'} as const;

test('acceptance check 2: the query field is disabled without a state', async ({
  page,
  phone,
}) => {
  await phone.openApp();

  await expect(page.getByPlaceholder('Choose a state first')).toBeDisabled();
});

test('acceptance check 3: an address ending in TX lists only approximate Ohio results', async ({
  page,
  phone,
}) => {
  await phone.openApp({settings: OHIO});

  await page.getByLabel('Search an address').fill('100 Main St TX');

  await expect(page.getByRole('button', {name: /Main St/})).toHaveText(
    Array(6).fill(/, OH \d{5}approximate building location/),
  );
});

test('acceptance check 7: Search offline shows the banner and makes no request', async ({
  page,
  phone,
}) => {
  await page.clock.install();
  await phone.openApp({settings: OHIO, switches: {isOffline: true}});

  await page.getByLabel('Search an address').fill('100 Main St');
  await page.clock.runFor(1000);

  await expect(page.getByText('Search needs a connection')).toBeVisible();
  expect(phone.apiRequests).toEqual([]);
});

test('changing the state replaces the results', async ({page, phone}) => {
  await phone.openApp({settings: OHIO});
  await page.getByLabel('Search an address').fill('100 Main St');
  await page.getByText('Columbus, OH 43215').waitFor();

  await page.getByRole('button', {name: 'State: Ohio'}).click();
  await page.getByLabel('Filter states').fill('tx');
  await page.getByRole('radio', {name: 'Texas'}).click();

  await expect(page.getByText(/Houston, TX/)).toBeVisible();
  await expect(page.getByText(/, OH/)).toHaveCount(0);
});

test('a partly typed street asks for more instead of reporting no match', async ({
  page,
  phone,
}) => {
  await phone.openApp({settings: {selectedState: 'KY'}});
  const searchResponse = page.waitForResponse('**/search?*');

  await page.getByLabel('Search an address').fill('100 Ma');
  await searchResponse;

  await expect(page.getByLabel('Searching')).toBeHidden();
  await expect(page.getByText('Keep typing the street name')).toBeVisible();
});

test('a place added on the map opens without any request', async ({
  page,
  phone,
}) => {
  await phone.openApp({settings: OHIO, places: [{}]});
  await page.getByLabel('Search an address').fill('Quarry gate');
  await page.getByRole('button', {name: /^Add it myself/}).click();
  await page.getByRole('button', {name: 'Next: set its position'}).click();
  await page.getByRole('button', {name: 'Save place'}).waitFor();
  await page.mouse.move(120, 200);
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, -1000);
      return (await phone.getMapCamera()).zoom;
    })
    .toBeGreaterThan(15);
  await phone.dragMap({x: 40, y: 40});

  await page.getByRole('button', {name: 'Save place'}).click();

  await expect(page.getByRole('heading', {name: 'Quarry gate'})).toBeVisible();
  expect(phone.apiRequests).toEqual([]);
});

test('a new query starts at the top of the list', async ({page, phone}) => {
  await phone.openApp({settings: {selectedState: 'OH'}});
  await page.getByLabel('Search an address').fill('200 Church St');
  await page.getByText('Too many matches').waitFor();
  await page.getByText('Add it myself').scrollIntoViewIfNeeded();

  await page.getByLabel('Search an address').fill('100 Main St TX');

  await expect(page.getByText('Searching Ohio only')).toBeInViewport();
});
