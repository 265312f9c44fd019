import {buildSamplePlaces} from '../../dev/testing/samplePlaces';
import {captureScene} from '../support/captureScene';
import {expect, test} from '../support/fixtures';

const OHIO = {selectedState: 'OH', recentStates: ['OH', 'KY', 'IN']};

async function captureQuery(page, query, expectedText, sceneName) {
  await page.getByLabel('Search an address').fill(query);
  await expect(page.getByText(expectedText).first()).toBeVisible();
  await expect(page.getByLabel('Searching')).toBeHidden();
  await captureScene(page, `search-${sceneName}`);
}

test('no state', async ({page, phone}) => {
  await phone.openApp();
  await page.getByText('Where are you working?').waitFor();
  await captureScene(page, 'search-no-state');
});

test('state picker', async ({page, phone}) => {
  await phone.openApp({settings: OHIO});
  await page.getByText('Find a stop in Ohio').waitFor();
  await captureScene(page, 'search-first-use');
  await page.getByRole('button', {name: 'State: Ohio'}).click();
  await captureScene(page, 'search-state-picker');
  await page.getByLabel('Filter states').fill('Ontario');
  await captureScene(page, 'search-state-picker-no-match');
});

test('results', async ({page, phone}) => {
  await phone.openApp({settings: OHIO, places: buildSamplePlaces()});
  await captureQuery(page, '', 'Recently visited', 'recent');
  await captureQuery(page, '100 Main St TX', 'was ignored', 'results');
  await captureQuery(
    page,
    '100 Main St Houston',
    'Similar addresses',
    'similar',
  );
  await captureQuery(page, '200 Church St', 'Too many matches', 'too-many');
});

test('hints', async ({page, phone}) => {
  await phone.openApp({settings: {selectedState: 'DC'}});
  await captureQuery(page, 'Jane', 'Add a house number', 'no-number');
  await captureQuery(page, '100 Ma', 'Keep typing', 'incomplete');
  await captureQuery(page, '9 Depot Rd', 'No match in', 'no-match');
  await captureQuery(page, '9 Depot Rd '.repeat(20), 'too long', 'too-long');
});

test('failures', async ({page, phone}) => {
  await phone.openApp({settings: OHIO});
  await page.route('**/search?*', route =>
    route.fulfill({status: 503, json: {}}),
  );
  await captureQuery(page, '1 Main St', 'not answering', 'unreachable');
  await page.route('**/search?*', route =>
    route.fulfill({status: 429, json: {}}),
  );
  await captureQuery(page, '2 Main St', 'Too many searches', 'rate-limited');
  await page.route('**/search?*', () => {});
  await page.getByLabel('Search an address').fill('3 Main St');
  await page.getByLabel('Loading addresses').waitFor();
  await captureScene(page, 'search-loading');
});

test('offline', async ({page, phone}) => {
  await phone.openApp({
    settings: OHIO,
    places: buildSamplePlaces(),
    switches: {isOffline: true},
  });
  await captureQuery(page, '', 'Recently visited', 'offline');
  await captureQuery(page, '100 Main', 'Your saved places', 'offline-match');
});

test('door choice', async ({page, phone}) => {
  await phone.openApp({
    settings: OHIO,
    places: [
      {unitNumber: 'Suite 4', entrance: {}, note: 'Ring bell twice.'},
      {
        unitNumber: 'Suite 210',
        customName:
          'Columbus Regional Orthopedic and Sports Medicine Associates, Receiving Office B',
        favorite: true,
      },
    ],
  });
  await page
    .getByLabel('Search an address')
    .fill('100 E Main St Suite 9 Columbus');
  await page.getByText('Columbus, OH 43215').click();
  await page.getByText('Which door?').waitFor();
  await captureScene(page, 'search-door-choice');
});

for (const mapMode of ['working', 'no-key']) {
  test(`add a place with map mode ${mapMode}`, async ({page, phone}) => {
    await phone.openApp({
      settings: OHIO,
      switches: {mapMode, locationMode: 'denied'},
    });
    await page.getByLabel('Search an address').fill('9 Depot Rd Xenia');
    await page.getByRole('button', {name: /^Add it myself/}).click();
    await captureScene(page, 'search-add-address');
    await page.getByRole('button', {name: 'Next: set its position'}).click();
    await captureScene(page, `search-add-map-${mapMode}`);
    await page.getByRole('button', {name: 'Use my location'}).click();
    await page.getByRole('button', {name: 'Save place'}).click();
    await page.getByText('It needs a position').waitFor();
    await captureScene(page, `search-add-map-${mapMode}-no-position`);
  });
}

test('add a place offline at an imprecise location', async ({page, phone}) => {
  await phone.openApp({
    settings: OHIO,
    switches: {isOffline: true, mapMode: 'no-key', locationMode: 'imprecise'},
  });
  await captureQuery(page, '', 'back online', 'offline-first-use');
  await page
    .getByLabel('Search an address')
    .fill('Acme, 12500 Old Springfield Pike, Suite 210, Xenia, OH 45385');
  await page.getByRole('button', {name: /^Add it myself/}).click();
  await page.getByRole('button', {name: 'Next: set its position'}).click();
  await page.getByRole('button', {name: 'Use my location'}).click();
  await page.getByText('Location may be').waitFor();
  await captureScene(page, 'search-add-location-imprecise');
  await page.getByRole('button', {name: 'Use anyway'}).click();
  await page.getByText('Position set').waitFor();
  await captureScene(page, 'search-add-location-set');
});
