import {act, fireEvent, screen} from '@testing-library/react-native';

import {listPlaceRecords} from '@/database/placeRecords';

import {pressButton} from '../../../dev/testing/backup/settingsNavigation';
import {renderApp} from '../../../dev/testing/renderApp';

const BUILDING = {lat: 39.68, lon: -83.93};

async function openForm(mapMode = 'working') {
  const app = await renderApp({
    settings: {selectedState: 'OH'},
    isOnline: false,
  });
  app.fakes.map.mode = mapMode;
  app.fakes.location.coordinates = BUILDING;
  fireEvent.changeText(
    screen.getByLabelText('Search an address'),
    '9 Depot Rd, Xenia, TX',
  );
  await pressButton('Add it myself');
  return app;
}

async function saveAtCurrentLocation() {
  await pressButton('Next: set its position');
  await pressButton('Use my location');
  await screen.findByText(/^At your location/);
  await pressButton('Save place');
}

it.each(['working', 'no-key'])(
  'saves the typed address in the chosen state with map mode %s',
  async mapMode => {
    const {context} = await openForm(mapMode);

    await saveAtCurrentLocation();

    await screen.findByText('Mine');
    expect((await listPlaceRecords(context.database)).places).toEqual([
      expect.objectContaining({
        addressLine: '9 Depot Rd',
        city: 'Xenia',
        stateCode: 'OH',
        providerRef: null,
        addressLat: BUILDING.lat,
        addressLon: BUILDING.lon,
      }),
    ]);
  },
);

it('refuses a position chosen with the whole state in view', async () => {
  const {context, fakes} = await openForm();
  await pressButton('Next: set its position');
  await screen.findByText('Save place');
  await act(async () => fakes.map.getTopCanvas().dragTo(BUILDING));

  await pressButton('Save place');

  await screen.findByText(/^It needs a position/);
  expect((await listPlaceRecords(context.database)).places).toEqual([]);
});

it('keeps the typed text without a map or a location', async () => {
  await openForm('no-key');
  fireEvent.changeText(screen.getByLabelText('Unit (optional)'), 'Dock 2');
  await pressButton('Next: set its position');
  await pressButton('Save place');
  await screen.findByText(/^It needs a position/);

  fireEvent.press(screen.getByLabelText('Back'));

  expect(await screen.findByLabelText('Unit (optional)')).toHaveDisplayValue(
    'Dock 2',
  );
});

it.each([
  ['Street address', ' ', 'Enter the street address.'],
  ['ZIP (optional)', '453', 'Enter 5 digits, or leave it empty.'],
])('shows the error of the %s field', async (label, text, expectedMessage) => {
  await openForm();
  fireEvent.changeText(screen.getByLabelText(label), text);

  await pressButton('Next: set its position');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('reports a failed write', async () => {
  const {fakes} = await openForm();
  fakes.sql.failingStatementPattern = /INSERT INTO savedPlaces/;

  await saveAtCurrentLocation();

  expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
});

it('saves the place under a typed name', async () => {
  await openForm();
  fireEvent.changeText(screen.getByLabelText('Name (optional)'), 'Acme');

  await saveAtCurrentLocation();

  expect(await screen.findByRole('heading', {name: 'Acme'})).toBeOnTheScreen();
});

it('stops asking for a position once an imprecise one is accepted', async () => {
  const {fakes} = await openForm('no-key');
  fakes.location.mode = 'imprecise';
  await pressButton('Next: set its position');
  await pressButton('Save place');
  await screen.findByText(/^It needs a position/);

  await pressButton('Use my location');
  await pressButton('Use anyway');

  await screen.findByText('Position set');
  expect(screen.queryByText(/^It needs a position/)).toBeNull();
});

it('offers no diagram, because there is no address marker yet', async () => {
  await openForm();

  await pressButton('Next: set its position');
  fireEvent.press(await screen.findByLabelText('Show map'));

  await screen.findByLabelText('Show satellite view');
  expect(screen.queryByLabelText('Show diagram')).toBeNull();
});
