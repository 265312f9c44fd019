import {screen} from '@testing-library/react-native';

import {buildPlaceAddress} from '../../../../dev/testing/builders';
import {renderApp} from '../../../../dev/testing/renderApp';
import type {PlaceSeed} from '../../../../dev/testing/seedDatabase';

export const ADDRESS = buildPlaceAddress();

export const CACHED_PIN_ROWS = {
  communityPinCache: [
    {
      placeKey: ADDRESS.providerRef,
      communityPinId: 'pin-1',
      lat: 39.95635,
      lon: -82.9959,
      label: 'East lobby',
      confirmations: 7,
      cachedAt: '2026-01-06T19:15:00.000Z',
    },
  ],
};

export async function openSavedPlace(
  place: PlaceSeed = {},
  options: Parameters<typeof renderApp>[0] = {},
) {
  const app = await renderApp({
    ...options,
    settings: {selectedState: 'OH', ...options.settings},
    places: [{...ADDRESS, ...place}, ...(options.places ?? [])],
  });
  const pressButton = async (name: string | RegExp) =>
    app.user.press(await screen.findByRole('button', {name}));
  await pressButton(/Riverside/);
  await screen.findByRole('tab', {name: 'Mine'});
  return {
    ...app,
    pressButton,
    selectLayer: (name: string) =>
      app.user.press(screen.getByRole('tab', {name})),
  };
}
