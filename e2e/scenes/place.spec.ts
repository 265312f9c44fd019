import {buildPlaceAddress} from '../../dev/testing/builders';
import {buildSamplePlaces} from '../../dev/testing/samplePlaces';
import {captureScene} from '../support/captureScene';
import {expect, test} from '../support/fixtures';
import {openPlace, pressButton} from '../support/placeActions';

const settings = {selectedState: 'OH'} as const;
const LONG_NAME =
  'The Greater Columbus Metropolitan Orthopedic and Sports Medicine Supply Company';

test('unsaved result', async ({page, phone}) => {
  await phone.openApp({settings});
  await page.locator('input').fill('100 Joe Nuxhall Way Cincinnati');
  await openPlace(page, '100 Joe Nuxhall Way');

  await captureScene(page, 'place-unsaved');

  await pressButton(page, 'Set my entrance');
  await captureScene(page, 'entrance-new');
});

test('saved place and its sheets', async ({page, phone}) => {
  await phone.openApp({settings, places: buildSamplePlaces()});
  await openPlace(page);
  await captureScene(page, 'place-mine');

  await pressButton(page, /^Open in Maps/);
  await captureScene(page, 'place-map-app');

  await pressButton(page, 'Close');
  await pressButton(page, 'More actions');
  await captureScene(page, 'place-menu');

  await pressButton(page, 'Add another door here');
  await pressButton(page, 'Add door');
  await captureScene(page, 'place-add-door');

  await pressButton(page, 'Close');
  await pressButton(page, 'Rename');
  await captureScene(page, 'place-rename');

  await page.getByRole('textbox', {name: 'Name'}).clear();
  await pressButton(page, 'Save name');
  await captureScene(page, 'place-rename-error');

  await pressButton(page, 'Close');
  await captureScene(page, 'place-rename-discard');

  await pressButton(page, 'Discard');
  await pressButton(page, 'Unsave place');
  await captureScene(page, 'place-unsave');
});

test('no entrance, with a community pin', async ({page, phone}) => {
  await phone.openApp({
    settings: {...settings, isSatelliteEnabled: true},
    places: [buildPlaceAddress('Columbus City Hall')],
  });
  await openPlace(page);
  await expect(page.getByText(/A community pin is available/)).toBeVisible();

  await captureScene(page, 'place-community-pin-available');
});

test('offline', async ({page, phone}) => {
  await phone.openApp({
    settings,
    places: buildSamplePlaces(),
    switches: {isOffline: true},
  });
  await openPlace(page);

  await captureScene(page, 'place-diagram');

  await pressButton(page, /^Copy coordinates/);
  await captureScene(page, 'place-copied');
});

test('user-added place with another door and no map', async ({page, phone}) => {
  await phone.openApp({
    settings,
    places: [
      {providerRef: null, entrance: {}},
      {providerRef: null, customName: 'Pharmacy', unitNumber: 'Suite 210'},
    ],
    switches: {mapMode: 'no-key'},
  });
  await openPlace(page);
  await captureScene(page, 'place-user-added');

  await page.getByRole('button', {name: 'Pharmacy'}).scrollIntoViewIfNeeded();
  await captureScene(page, 'place-other-doors');

  await pressButton(page, 'Move my entrance');
  await captureScene(page, 'entrance-no-map');
});

test('long content', async ({page, phone}) => {
  await phone.openApp({
    settings,
    places: [
      {
        customName: LONG_NAME,
        unitNumber: 'Building C, Suite 2100',
        entrance: {
          label: 'Second loading dock behind the parking garage, by the ramp',
        },
        note: 'Use the alley off 3rd and ring the bell twice. '.repeat(42),
      },
    ],
  });
  await openPlace(page, LONG_NAME);

  await captureScene(page, 'place-long-content');
});
