import {act} from '@testing-library/react-native';

import {renderServiceHook} from './__tests__/renderServiceHook';
import {MAP_LOAD_TIMEOUT_MS, useMapDisplay} from './useMapDisplay';
import {createTestContext} from '../../../dev/testing/createTestContext';

async function renderDisplay({isOnline = true} = {}) {
  const {context} = await createTestContext({isOnline});
  jest.useFakeTimers();
  return renderServiceHook(context, useMapDisplay);
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

afterEach(() => jest.useRealTimers());

it('falls back to the diagram when the map does not load in time', async () => {
  const display = await renderDisplay();

  advanceTime(MAP_LOAD_TIMEOUT_MS);

  expect(display.current).toMatchObject({
    isDiagramVisible: true,
    isFallback: true,
  });
});

it('keeps a map that loaded', async () => {
  const display = await renderDisplay();

  act(() => display.current.reportLoad());
  advanceTime(MAP_LOAD_TIMEOUT_MS);

  expect(display.current.isDiagramVisible).toBe(false);
});

it('restarts the timeout at a gesture', async () => {
  const display = await renderDisplay();

  advanceTime(MAP_LOAD_TIMEOUT_MS - 1);
  act(() => display.current.reportGesture());
  advanceTime(MAP_LOAD_TIMEOUT_MS - 1);

  expect(display.current.isDiagramVisible).toBe(false);
});

it('keeps the diagram when the map loads after the timeout', async () => {
  const display = await renderDisplay();

  advanceTime(MAP_LOAD_TIMEOUT_MS);
  act(() => display.current.reportLoad());

  expect(display.current.isDiagramVisible).toBe(true);
});

it('starts on the diagram offline', async () => {
  const display = await renderDisplay({isOnline: false});

  expect(display.current.isFallback).toBe(true);
});

it('keeps a map that the user chose, although it never loads', async () => {
  const display = await renderDisplay({isOnline: false});

  act(() => display.current.toggleDiagram());
  advanceTime(MAP_LOAD_TIMEOUT_MS);

  expect(display.current.isDiagramVisible).toBe(false);
});
