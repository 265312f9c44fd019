import {formatCoordinates, type Coordinates} from '@/models/coordinates';
import {calculateDistanceMeters} from '@/models/geometry';
import {projectToOffset} from '@/models/mapCamera';
import {getAddressCoordinates} from '@/models/savedPlace';

import {expect, test} from './support/fixtures';
import type {Phone} from './support/phone';
import {dragPin, openPlace, pressButton} from './support/placeActions';
import type {PreviewSwitches} from '../dev/preview/previewControls';
import {buildPlaceAddress} from '../dev/testing/builders';

const address = buildPlaceAddress();

async function openEditor(
  phone: Phone,
  switches: Partial<PreviewSwitches> = {},
) {
  await phone.openApp({
    settings: {selectedState: 'OH'},
    places: [address],
    switches,
  });
  await openPlace(phone.page);
  await pressButton(phone.page, 'Set my entrance');
  await expect(
    phone.page.getByRole('heading', {name: 'At the address marker'}),
  ).toBeVisible();
}

async function saveEntrance(
  phone: Phone,
  buttonName = 'Save my entrance',
): Promise<Coordinates> {
  await pressButton(phone.page, buttonName);
  await expect(phone.page.getByText('Entrance saved')).toBeVisible();
  const [row] = await phone.executeSql(
    'SELECT lat, lon FROM personalEntrances',
  );
  return {lat: Number(row!.lat), lon: Number(row!.lon)};
}

test('dragging the map saves the position under the pin', async ({
  page,
  phone,
}) => {
  await openEditor(phone);

  await phone.dragMap({x: -60, y: 70});
  await expect(
    page.getByRole('heading', {name: '140 ft northeast of the address'}),
  ).toBeVisible();
  const {center} = await phone.getMapCamera();

  expect(await saveEntrance(phone)).toEqual(center);
  await expect(page.getByText(formatCoordinates(center))).toBeVisible();
});

test('dragging the pin recenters the map and saves its tip', async ({
  page,
  phone,
}) => {
  await openEditor(phone);
  const initialCamera = await phone.getMapCamera();

  await dragPin(page, {x: 80, y: 50});
  await expect(
    page.getByRole('heading', {name: /ft southeast of the address/}),
  ).toBeVisible();
  const {center} = await phone.getMapCamera();

  expect(projectToOffset(center, initialCamera)).toEqual({
    x: expect.closeTo(80, 0),
    y: expect.closeTo(50, 0),
  });
  expect(await saveEntrance(phone)).toEqual(center);
});

test('the tip of a released pin returns to the center of the map', async ({
  page,
  phone,
}) => {
  await openEditor(phone);
  const canvas = (await page.getByTestId('map-canvas').last().boundingBox())!;

  await dragPin(page, {x: 80, y: 50});

  await expect(async () => {
    const pin = (await page
      .getByTestId('center-pin')
      .locator('svg')
      .first()
      .boundingBox())!;
    expect(pin.x + pin.width / 2).toBeCloseTo(canvas.x + canvas.width / 2, 0);
    expect(pin.y + pin.height).toBeCloseTo(canvas.y + canvas.height / 2, 0);
  }).toPass({timeout: 15_000});
});

test('a pin beyond 500 m is saved only after a confirmation', async ({
  page,
  phone,
}) => {
  await openEditor(phone);
  await phone.dragMap({x: 0, y: 1200});

  await pressButton(page, 'Save my entrance');
  await expect(
    page.getByRole('dialog', {name: 'Far from address'}),
  ).toBeVisible();
  await pressButton(page, 'Move pin');
  expect(await phone.executeSql('SELECT * FROM personalEntrances')).toEqual([]);

  await pressButton(page, 'Save my entrance');
  const entrance = await saveEntrance(phone, 'Save anyway');
  expect(
    calculateDistanceMeters(entrance, getAddressCoordinates(address)),
  ).toBeGreaterThan(500);
});

test('dragging works after location access is denied', async ({
  page,
  phone,
}) => {
  await openEditor(phone, {locationMode: 'denied'});

  await pressButton(page, 'I’m at the door');
  await expect(page.getByText(/Location access is off/)).toBeVisible();
  await phone.dragMap({x: 40, y: 0});
  await saveEntrance(phone);

  await expect(page.getByText('60 ft west of the address')).toBeVisible();
});

for (const mapMode of ['no-key', 'never-loads'] as const) {
  test(`map failure (${mapMode}): the pin moves by location and in steps`, async ({
    page,
    phone,
  }) => {
    await openEditor(phone, {mapMode});
    await expect(page.getByText('Map unavailable. Use arrows')).toBeVisible();

    await pressButton(page, 'I’m at the door');
    await expect(
      page.getByRole('heading', {name: '140 ft northeast of the address'}),
    ).toBeVisible();
    await pressButton(page, 'Move pin 10 ft north');
    const entrance = await saveEntrance(phone);

    await expect(
      page.getByRole('img', {name: /145 ft northeast of the address/}),
    ).toBeVisible();
    await expect(page.getByText(formatCoordinates(entrance))).toBeVisible();
  });
}

test('the pin keeps its position between the diagram and the map', async ({
  page,
  phone,
}) => {
  await openEditor(phone);

  await phone.dragMap({x: 40, y: 0});
  await pressButton(page, 'Show diagram');
  await pressButton(page, 'Move pin 10 ft west');
  await pressButton(page, 'Show map');
  await phone.dragMap({x: 10, y: 0});

  await expect(
    page.getByRole('heading', {name: '85 ft west of the address'}),
  ).toBeVisible();
});

test('holding a step button repeats the step', async ({page, phone}) => {
  await openEditor(phone, {mapMode: 'no-key'});

  await page.getByRole('button', {name: 'Move pin 10 ft east'}).hover();
  await page.mouse.down();

  await expect(
    page.getByRole('heading', {name: /^\d{3} ft east/}),
  ).toBeVisible();
});
