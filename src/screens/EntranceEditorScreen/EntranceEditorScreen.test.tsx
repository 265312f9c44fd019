import {act, fireEvent, screen} from '@testing-library/react-native';

import {findPersonalEntrance} from '@/database/personalEntranceRepository';
import {moveCoordinates} from '@/models/geometry';
import {getAddressCoordinates} from '@/models/savedPlace';

import {
  buildPersonalEntrance,
  buildPlaceAddress,
} from '../../../dev/testing/builders';
import {renderApp} from '../../../dev/testing/renderApp';

const address = buildPlaceAddress();
const storedEntrance = buildPersonalEntrance(address);
const DOOR = moveCoordinates(getAddressCoordinates(address), 'west', 20);

async function openEditor() {
  const app = await renderApp({
    settings: {selectedState: 'OH'},
    places: [{...address, entrance: storedEntrance}],
  });
  const pressButton = async (name: string | RegExp) =>
    app.user.press(await screen.findByRole('button', {name}));
  await pressButton(/Riverside/);
  await pressButton('Move my entrance');
  await screen.findByRole('button', {name: 'Save my entrance'});
  return {
    ...app,
    pressButton,
    readEntrance: () => findPersonalEntrance(app.context.database, address.id),
  };
}

function getLabelField() {
  return screen.getByLabelText('Entrance label (optional)');
}

it('shows the distance and direction while the map moves', async () => {
  const {fakes} = await openEditor();

  act(() => fakes.map.getTopCanvas().dragTo(DOOR));

  expect(screen.getByText('66 ft west of the address')).toBeOnTheScreen();
});

it('saves a suggested label without changing the coordinates', async () => {
  const {user, pressButton, readEntrance} = await openEditor();

  await user.press(screen.getByRole('checkbox', {name: 'Side door'}));
  await pressButton('Save my entrance');

  expect(await screen.findByText('Entrance saved')).toBeOnTheScreen();
  expect(await readEntrance()).toMatchObject({
    lat: storedEntrance.lat,
    lon: storedEntrance.lon,
    label: 'Side door',
  });
});

it('refuses a label of 61 characters', async () => {
  const {pressButton, readEntrance} = await openEditor();

  fireEvent.changeText(getLabelField(), 'x'.repeat(61));
  await pressButton('Save my entrance');

  expect(
    await screen.findByText('Use 60 characters or fewer.'),
  ).toBeOnTheScreen();
  expect(await readEntrance()).toEqual(storedEntrance);
});

it('requests no position until the user asks', async () => {
  const {fakes} = await openEditor();

  expect(fakes.location.requestCount).toBe(0);
});

it('moves to the current position and shows its accuracy', async () => {
  const {fakes, pressButton} = await openEditor();
  fakes.location.coordinates = DOOR;

  await pressButton('I’m at the door');

  expect(
    await screen.findByText(/At your location, within 16 ft/),
  ).toBeOnTheScreen();
  expect(screen.getByText('66 ft west of the address')).toBeOnTheScreen();
});

it.each([
  ['denied', /Location access is off/],
  ['unavailable', /No location found/],
  ['imprecise', /Location may be 490 ft off/],
] as const)(
  'explains a location that is %s, and leaves the pin',
  async (mode, message) => {
    const {fakes, pressButton} = await openEditor();
    fakes.location.mode = mode;

    await pressButton('I’m at the door');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(
      screen.getByText('110 ft northeast of the address'),
    ).toBeOnTheScreen();
  },
);

it('uses an imprecise location on request', async () => {
  const {fakes, pressButton} = await openEditor();
  Object.assign(fakes.location, {mode: 'imprecise', coordinates: DOOR});

  await pressButton('I’m at the door');
  await pressButton('Use anyway');

  expect(
    await screen.findByText('66 ft west of the address'),
  ).toBeOnTheScreen();
});

it('remembers the satellite view after a restart', async () => {
  const {fakes, pressButton, restartApp} = await openEditor();
  await pressButton('Show satellite view');
  await screen.findByRole('button', {name: 'Hide satellite view'});

  await restartApp();
  await pressButton(/Riverside/);
  await screen.findByRole('tab', {name: 'Mine'});

  expect(fakes.map.getTopCanvas().getProps().isSatellite).toBe(true);
});

it('closes without a question when nothing changed', async () => {
  const {pressButton} = await openEditor();

  await pressButton('Close');

  expect(await screen.findByRole('tab', {name: 'Mine'})).toBeOnTheScreen();
});

it('asks before discarding a moved pin', async () => {
  const {fakes, pressButton, readEntrance} = await openEditor();
  act(() => fakes.map.getTopCanvas().dragTo(DOOR));

  await pressButton('Close');
  await pressButton('Discard');

  expect(await screen.findByRole('tab', {name: 'Mine'})).toBeOnTheScreen();
  expect(await readEntrance()).toEqual(storedEntrance);
});

it('asks before discarding a changed label', async () => {
  const {pressButton} = await openEditor();
  fireEvent.changeText(getLabelField(), 'Gate 4');

  await pressButton('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('keeps the pin and label after a failed save', async () => {
  const {fakes, pressButton} = await openEditor();
  act(() => fakes.map.getTopCanvas().dragTo(DOOR));
  fireEvent.changeText(getLabelField(), 'Gate 4');
  fakes.sql.failingStatementPattern = /INSERT/;

  await pressButton('Save my entrance');

  expect(await screen.findByText(/Could not save/)).toBeOnTheScreen();
  expect(screen.getByText('66 ft west of the address')).toBeOnTheScreen();
  expect(getLabelField()).toHaveDisplayValue('Gate 4');
});

it('removes the entrance after a confirmation', async () => {
  const {pressButton} = await openEditor();

  await pressButton('Remove my entrance');
  await pressButton('Remove');

  expect(await screen.findByText('No entrance pinned yet')).toBeOnTheScreen();
});
