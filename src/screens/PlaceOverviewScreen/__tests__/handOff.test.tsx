import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {CACHED_PIN_ROWS, openSavedPlace} from './openSavedPlace';

const openUrl = jest.mocked(Linking.openURL);

afterEach(() => openUrl.mockReset());

it.each([
  [
    'Mine',
    'your entrance',
    {entrance: {}},
    CACHED_PIN_ROWS,
    '39.95652, -82.99663',
  ],
  ['Mine', 'the address marker', {}, CACHED_PIN_ROWS, '39.95630, -82.99690'],
  [
    'Community',
    'the community pin',
    {entrance: {}},
    CACHED_PIN_ROWS,
    '39.95635, -82.99590',
  ],
  [
    'Community',
    'the address marker',
    {entrance: {}},
    {},
    '39.95630, -82.99690',
  ],
])(
  'on the %s layer, copies %s and says so',
  async (layerName, targetName, place, rowsByTable, expected) => {
    const {fakes, pressButton, selectLayer} = await openSavedPlace(place, {
      rowsByTable,
    });
    await selectLayer(layerName);

    await pressButton(`Copy coordinates of ${targetName}`);

    expect(fakes.clipboard.text).toBe(expected);
    expect(
      await screen.findByText(`Copied coordinates of ${targetName}`),
    ).toBeOnTheScreen();
  },
);

it('asks for the map app only once', async () => {
  const {user, pressButton} = await openSavedPlace({entrance: {}});

  await pressButton(/^Open in Maps/);
  await user.press(await screen.findByRole('radio', {name: 'Apple Maps'}));
  await pressButton(/^Open in Maps/);

  const expectedUrl = 'https://maps.apple.com/?q=39.956520%2C-82.996630';
  expect(openUrl.mock.calls).toEqual([[expectedUrl], [expectedUrl]]);
});

it('says so when the map app cannot be opened', async () => {
  const {pressButton} = await openSavedPlace({}, {settings: {mapApp: 'waze'}});
  openUrl.mockRejectedValue(new Error('No Activity found to handle Intent'));

  await pressButton(/^Open in Maps/);

  expect(await screen.findByText(/Could not open Waze/)).toBeOnTheScreen();
});
