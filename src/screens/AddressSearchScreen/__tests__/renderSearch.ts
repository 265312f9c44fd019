import {act, fireEvent, screen} from '@testing-library/react-native';

import {buildPlaceAddress} from '../../../../dev/testing/builders';
import {renderApp} from '../../../../dev/testing/renderApp';

export function buildResult(overrides = {}) {
  const {
    addressLine,
    city,
    stateCode,
    postcode,
    providerRef,
    addressLat,
    addressLon,
  } = buildPlaceAddress();
  return {
    addressLine,
    city,
    stateCode,
    postcode,
    providerRef,
    lat: addressLat,
    lon: addressLon,
    isExactMatch: true,
    hasCommunityPin: false,
    ...overrides,
  };
}

export function buildResponse(overrides = {}) {
  return {
    results: [buildResult()],
    ignoredText: null,
    unitNumber: null,
    isQueryIncomplete: false,
    isTruncated: false,
    ...overrides,
  };
}

/** Renders Search in Ohio with fake timers. The server answers with `response`. */
export async function renderSearch({
  response = buildResponse(),
  settings = {},
  ...options
} = {}) {
  const app = await renderApp({
    settings: {selectedState: 'OH', recentStates: ['OH', 'TX'], ...settings},
    ...options,
  });
  app.api.onGet('/search').reply(200, response);
  return app;
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function typeQuery(text, waitMs = 300) {
  fireEvent.changeText(screen.getByLabelText('Search an address'), text);
  await advanceTime(waitMs);
}

export async function chooseState(stateName) {
  fireEvent.press(screen.getAllByLabelText(/^State: |^Choose state$/)[0]);
  fireEvent.press(await screen.findByRole('radio', {name: stateName}));
  await screen.findByLabelText(`State: ${stateName}`);
}

beforeAll(() => jest.useFakeTimers());
