import {fireEvent, render, screen} from '@testing-library/react-native';

import {FakeMap, type MapMode} from './fakeMap';

const INITIAL_CAMERA = {center: {lat: 39.9563, lon: -82.9969}, zoom: 18};

function renderMap(mode: MapMode = 'working') {
  const map = Object.assign(new FakeMap(), {mode});
  const onLoad = jest.fn();
  render(
    <map.MapCanvas
      initialCamera={INITIAL_CAMERA}
      isSatellite={false}
      markers={[]}
      onLoad={onLoad}
    />,
  );
  return {map, onLoad};
}

function moveTouches(startXs: number[], endXs: number[]) {
  const createEvent = (xs: number[]) => ({
    nativeEvent: {touches: xs.map(pageX => ({pageX, pageY: 0}))},
  });
  fireEvent(
    screen.getByTestId('map-canvas'),
    'responderStart',
    createEvent(startXs),
  );
  fireEvent(
    screen.getByTestId('map-canvas'),
    'responderMove',
    createEvent(endXs),
  );
}

it('pans east by one tile when dragged 256 dp to the left', () => {
  const {map} = renderMap();

  moveTouches([300], [44]);

  expect(map.getTopCanvas().getCamera().center.lon).toBeCloseTo(
    INITIAL_CAMERA.center.lon + 360 / 2 ** 18,
    8,
  );
});

it('zooms in one level when a pinch doubles in width', () => {
  const {map} = renderMap();

  moveTouches([100, 200], [50, 250]);

  expect(map.getTopCanvas().getCamera().zoom).toBe(19);
});

it.each([
  ['working', 1],
  ['never-loads', 0],
] as const)('in mode %s calls onLoad %i times', (mode, expectedCallCount) => {
  expect(renderMap(mode).onLoad).toHaveBeenCalledTimes(expectedCallCount);
});
