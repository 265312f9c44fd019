import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Platform, View} from 'react-native';
import Config from 'react-native-config';
import MapView, {Marker, Polyline} from 'react-native-maps';

import type {MapCanvasHandle, MapCanvasProps} from '@/platform/map';

import {nativeMap} from './nativeMap';

jest.mock('react-native-config', () => ({}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

const ADDRESS = {lat: 39.1, lon: -84.5};
const ENTRANCE = {lat: 39.1004, lon: -84.5};
const NATIVE_ENTRANCE = {latitude: 39.1004, longitude: -84.5};
const DEFAULT_PROPS = {
  initialCamera: {center: ADDRESS, zoom: 18},
  isSatellite: false,
  markers: [],
};

const nativeView = {
  getCamera: jest.fn(),
  setCamera: jest.fn(),
  animateCamera: jest.fn(),
};

function getMapView() {
  return screen.UNSAFE_getByType(MapView);
}

function renderMap(props: Partial<MapCanvasProps> = {}) {
  const ref = createRef<MapCanvasHandle>();
  render(<nativeMap.MapCanvas ref={ref} {...DEFAULT_PROPS} {...props} />, {
    createNodeMock: () => nativeView,
  });
  return ref.current!;
}

function renderReadyMap(props?: Partial<MapCanvasProps>) {
  const handle = renderMap(props);
  fireEvent(getMapView(), 'mapReady');
  return handle;
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe('isAvailable', () => {
  it.each([
    ['android', true],
    ['ios', false],
  ] as const)('with only an Android key, on %s is %s', (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    Config.GOOGLE_MAPS_ANDROID_API_KEY = 'key';
    Config.GOOGLE_MAPS_IOS_API_KEY = '';

    expect(nativeMap.isAvailable()).toBe(expected);
  });
});

describe('MapCanvas', () => {
  it('reads the camera from the native map', async () => {
    nativeView.getCamera.mockResolvedValue({center: NATIVE_ENTRANCE, zoom: 19});

    expect(await renderReadyMap().getCamera()).toEqual({
      center: ENTRANCE,
      zoom: 19,
    });
  });

  it('returns the requested camera while the native map is not ready', async () => {
    const handle = renderMap();

    handle.moveCamera({center: ENTRANCE}, {isAnimated: true});

    expect(await handle.getCamera()).toEqual({center: ENTRANCE, zoom: 18});
  });

  it('applies an earlier move when the native map becomes ready', () => {
    renderMap().moveCamera({center: ENTRANCE}, {isAnimated: true});

    fireEvent(getMapView(), 'mapReady');

    expect(nativeView.setCamera).toHaveBeenCalledWith(
      expect.objectContaining({center: NATIVE_ENTRANCE, zoom: 18}),
    );
  });

  it.each([
    [true, 'animateCamera'],
    [false, 'setCamera'],
  ] as const)('moves with isAnimated=%s through %s', (isAnimated, method) => {
    renderReadyMap().moveCamera({center: ENTRANCE}, {isAnimated});

    expect(nativeView[method].mock.lastCall[0]).toEqual({
      center: NATIVE_ENTRANCE,
    });
  });

  it('ignores a later change to initialCamera', () => {
    renderReadyMap();

    screen.rerender(
      <nativeMap.MapCanvas
        {...DEFAULT_PROPS}
        initialCamera={{center: ENTRANCE, zoom: 10}}
      />,
    );

    expect(getMapView().props.initialCamera.zoom).toBe(18);
  });

  it.each(['regionChange', 'regionChangeComplete'])(
    'reports the center on %s',
    eventName => {
      const onCenterChange = jest.fn();
      renderReadyMap({onCenterChange});

      fireEvent(getMapView(), eventName, NATIVE_ENTRANCE, {isGesture: true});

      expect(onCenterChange).toHaveBeenCalledWith(ENTRANCE, {isGesture: true});
    },
  );

  it('reports no center before the native map is ready', () => {
    const onCenterChange = jest.fn();
    renderMap({onCenterChange});

    fireEvent(getMapView(), 'regionChange', {latitude: 0, longitude: 0}, {});

    expect(onCenterChange).not.toHaveBeenCalled();
  });

  it('anchors a marker at its coordinates', () => {
    const anchor = {x: 0.5, y: 1};
    const size = {width: 40, height: 52};

    renderReadyMap({
      markers: [
        {
          id: 'entrance',
          coordinates: ENTRANCE,
          element: <View />,
          size,
          anchor,
        },
      ],
    });

    expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({
      coordinate: NATIVE_ENTRANCE,
      anchor,
    });
  });

  it('gives a zero-length connector a positive dash length', () => {
    renderReadyMap({connector: {start: ADDRESS, end: ADDRESS, color: 'blue'}});

    expect(
      screen.UNSAFE_getByType(Polyline).props.lineDashPattern[0],
    ).toBeGreaterThan(0);
  });

  it.each([
    ['keeps the line after a short move', 39.1005, true],
    ['remounts the line after a long move', 41, false],
  ])('%s of the connector’s end', (_, lat, expectsSameLine) => {
    const connector = {start: ADDRESS, end: ENTRANCE, color: 'blue'};
    renderReadyMap({connector});
    const initialLine = screen.UNSAFE_getByType(Polyline);

    screen.rerender(
      <nativeMap.MapCanvas
        {...DEFAULT_PROPS}
        connector={{...connector, end: {...ENTRANCE, lat}}}
      />,
    );

    expect(screen.UNSAFE_getByType(Polyline) === initialLine).toBe(
      expectsSameLine,
    );
  });
});
