import {act, waitFor} from '@testing-library/react-native';
import {useImperativeHandle} from 'react';

import type {Coordinates} from '@/models/coordinates';
import {unprojectOffset} from '@/models/mapCamera';
import type {PositionResult} from '@/platform/location';

import {renderServiceHook} from './__tests__/renderServiceHook';
import {usePinPicker} from './usePinPicker';
import {createTestContext} from '../../../dev/testing/createTestContext';

const START = {lat: 40, lon: -83};
const MIDPOINT = {lat: 40.0002, lon: -83};
const DOOR = {lat: 40.0004, lon: -83};

/** Unlike the fake map, this camera moves only when a test says so, as during a native animation. */
async function renderPicker(initialZoom = 18) {
  const {context, fakes} = await createTestContext();
  const camera = {center: START, zoom: initialZoom};
  const getCamera = jest.fn(async () => ({...camera}));
  const moveCamera = jest.fn();
  const picker = renderServiceHook(context, () => {
    const controller = usePinPicker({initialCoordinates: START, initialZoom});
    useImperativeHandle(controller.canvasProps.ref, () => ({
      getCamera,
      moveCamera,
    }));
    return controller;
  });

  function reportCenter(center: Coordinates, details: {isGesture: boolean}) {
    camera.center = center;
    act(() => picker.current.canvasProps.onCenterChange!(center, details));
  }

  function readPosition() {
    return act(() => picker.current.readPosition());
  }

  return {
    picker,
    camera,
    getCamera,
    moveCamera,
    fakes,
    reportCenter,
    readPosition,
  };
}

it('reads the camera, which is ahead of the last reported center', async () => {
  const {camera, reportCenter, readPosition} = await renderPicker();
  reportCenter(MIDPOINT, {isGesture: true});
  camera.center = DOOR;

  expect((await readPosition()).coordinates).toEqual(DOOR);
});

it('reads the last reported center when the camera read fails', async () => {
  const {getCamera, reportCenter, readPosition} = await renderPicker();
  reportCenter(DOOR, {isGesture: true});
  getCamera.mockRejectedValue(new Error('Injected getCamera failure'));

  expect((await readPosition()).coordinates).toEqual(DOOR);
});

it('stops the map at the position that it read', async () => {
  const {camera, moveCamera, readPosition} = await renderPicker();
  camera.center = DOOR;

  await readPosition();

  expect(moveCamera).toHaveBeenCalledWith(
    {center: DOOR, zoom: 18},
    {isAnimated: false},
  );
});

it('reads the target of an unfinished camera animation', async () => {
  const {picker, reportCenter, readPosition} = await renderPicker();
  act(() => picker.current.movePinTo(DOOR));
  reportCenter(MIDPOINT, {isGesture: false});

  expect((await readPosition()).coordinates).toEqual(DOOR);
});

it('lets a gesture interrupt a camera animation', async () => {
  const {picker, reportCenter, readPosition} = await renderPicker();
  act(() => picker.current.movePinTo(DOOR));
  reportCenter(MIDPOINT, {isGesture: true});

  expect((await readPosition()).coordinates).toEqual(MIDPOINT);
});

it('keeps an unmoved pin exact when the map rounds its camera', async () => {
  const {picker, reportCenter, readPosition} = await renderPicker();
  reportCenter({lat: 40.0000003, lon: -83.0000002}, {isGesture: false});

  expect(picker.current.hasMoved).toBe(false);
  expect((await readPosition()).coordinates).toEqual(START);
});

it('follows a dragged pin without moving the map', async () => {
  const {picker, camera, moveCamera} = await renderPicker();

  await act(() => picker.current.dragPin({x: 30, y: -40}, {isReleased: false}));

  expect(picker.current.coordinates).toEqual(
    unprojectOffset({x: 30, y: -40}, camera),
  );
  expect(moveCamera).not.toHaveBeenCalled();
});

it('recenters on a released pin at the current zoom', async () => {
  const {picker, camera, moveCamera} = await renderPicker();
  camera.zoom = 20;

  await act(() => picker.current.dragPin({x: 30, y: -40}, {isReleased: true}));

  expect(moveCamera).toHaveBeenCalledWith(
    {center: unprojectOffset({x: 30, y: -40}, camera)},
    {isAnimated: true},
  );
});

it('recenters on the last dragged position when the camera read fails on release', async () => {
  const {picker, getCamera, moveCamera} = await renderPicker();
  await act(() => picker.current.dragPin({x: 30, y: -40}, {isReleased: false}));
  getCamera.mockRejectedValue(new Error('Injected getCamera failure'));

  await act(() => picker.current.dragPin({x: 30, y: -40}, {isReleased: true}));

  expect(moveCamera).toHaveBeenCalledWith(
    {center: picker.current.coordinates},
    {isAnimated: true},
  );
});

it.each([
  [START, 18, false],
  [DOOR, 6, false],
  [DOOR, 15, true],
])('at %j and zoom %d, isPositioned is %s', async (center, zoom, expected) => {
  const {camera, readPosition} = await renderPicker(6);
  Object.assign(camera, {center, zoom});

  expect((await readPosition()).isPositioned).toBe(expected);
});

it('is positioned by the current location on a zoomed-out map', async () => {
  const {picker, fakes, readPosition} = await renderPicker(6);
  fakes.location.coordinates = DOOR;

  act(() => picker.current.currentPosition.requestPosition());
  await waitFor(() =>
    expect(picker.current.currentPosition.outcome).toBeDefined(),
  );

  expect(await readPosition()).toEqual({coordinates: DOOR, isPositioned: true});
});

it('discards a location that arrives after the user dragged the map', async () => {
  const {picker, fakes, reportCenter} = await renderPicker();
  let resolvePosition: (result: PositionResult) => void;
  jest
    .spyOn(fakes.location, 'getCurrentPosition')
    .mockReturnValue(new Promise(resolve => (resolvePosition = resolve)));
  act(() => picker.current.currentPosition.requestPosition());
  await waitFor(() =>
    expect(picker.current.currentPosition.isLocating).toBe(true),
  );

  reportCenter(MIDPOINT, {isGesture: true});
  await act(async () =>
    resolvePosition({
      status: 'available',
      coordinates: DOOR,
      accuracyMeters: 5,
    }),
  );

  expect(picker.current.coordinates).toEqual(MIDPOINT);
});
