import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {findSavedPlace} from '@/database/savedPlaceRepository';
import {findPlaceDraft} from '@/services/noteService';

import {ADDRESS, CACHED_PIN_ROWS, openSavedPlace} from './openSavedPlace';

it('shows the name, entrance and note while the map and the network hang', async () => {
  await openSavedPlace(
    {entrance: {}, note: 'Ring twice', updatedAt: '2020-03-04T12:00:00.000Z'},
    {
      prepare: ({api, fakes}) => {
        fakes.map.mode = 'never-loads';
        api.onGet('/pins').reply(() => new Promise(() => {}));
      },
    },
  );

  expect(
    screen.getByRole('heading', {name: 'Riverside Medical Supply'}),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('110 ft northeast of the address 39.95652, -82.99663'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Ring twice')).toBeOnTheScreen();
  expect(screen.getByText(/^Edited Mar \d, 2020/)).toBeOnTheScreen();
});

it.each([
  ['Mine', ['address', 'personal']],
  ['Community', ['address', 'community']],
])('draws only the pin of the %s layer', async (layerName, expected) => {
  const {fakes, selectLayer} = await openSavedPlace(
    {entrance: {}},
    {rowsByTable: CACHED_PIN_ROWS},
  );

  await selectLayer(layerName);

  await waitFor(() =>
    expect(
      fakes.map
        .getTopCanvas()
        .getProps()
        .markers.map(({id}) => id),
    ).toEqual(expected),
  );
});

it('leads from an empty Mine layer to an available community pin', async () => {
  const {pressButton} = await openSavedPlace(
    {},
    {rowsByTable: CACHED_PIN_ROWS},
  );

  await pressButton('View the community pin');

  expect(await screen.findByText('East lobby')).toBeOnTheScreen();
});

it('shows only the diagram without a map key', async () => {
  await openSavedPlace(
    {entrance: {}},
    {prepare: ({fakes}) => (fakes.map.mode = 'no-key')},
  );

  expect(
    screen.getByLabelText(
      'Diagram, north is up: 110 ft northeast of the address',
    ),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Show map'})).toBeNull();
});

it('marks a user-added place and sends no request for it', async () => {
  const {api} = await openSavedPlace({providerRef: null});

  expect(screen.getByText('Added by you')).toBeOnTheScreen();
  expect(api.history.get).toEqual([]);
});

it('records the visit without changing updatedAt', async () => {
  const updatedAt = '2020-03-04T12:00:00.000Z';
  const {context} = await openSavedPlace({updatedAt, lastVisitedAt: null});

  await waitFor(async () =>
    expect(await findSavedPlace(context.database, ADDRESS.id)).toMatchObject({
      updatedAt,
      lastVisitedAt: expect.any(String),
    }),
  );
});

it('frames the markers again when the screen reappears', async () => {
  const {fakes} = await openSavedPlace({entrance: {}});
  const canvas = fakes.map.getTopCanvas();
  const framingCamera = await canvas.getCamera();
  act(() => canvas.dragTo({lat: 41, lon: -84}));

  fireEvent(screen.getByRole('tab', {name: 'Mine'}), 'appear');

  await waitFor(async () =>
    expect(await canvas.getCamera()).toEqual(framingCamera),
  );
});

it.each([
  ['Add a private note', {}],
  ['Edit note', {note: 'Ring twice'}],
])('points to a draft from %j after a restart', async (buttonName, place) => {
  const {context, pressButton, restartApp} = await openSavedPlace(place);
  await pressButton(buttonName);
  fireEvent.changeText(await screen.findByLabelText('Private note'), 'Knock');
  await waitFor(async () =>
    expect(await findPlaceDraft(context.database, ADDRESS)).not.toBeNull(),
  );

  await restartApp();
  await pressButton(/Riverside/);

  expect(await screen.findByText('Unsaved draft')).toBeOnTheScreen();
});
