import {PermissionsAndroid, Platform} from 'react-native';
import Geolocation, {PositionError} from 'react-native-geolocation-service';

import {nativeLocation} from './nativeLocation';

jest.mock('react-native-geolocation-service', () => {
  require('react-native').NativeModules.RNFusedLocation = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('react-native-geolocation-service');
});

const requestAuthorization = jest.spyOn(Geolocation, 'requestAuthorization');
const getCurrentPosition = jest.spyOn(
  Geolocation,
  'getCurrentPosition',
) as jest.Mock;

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  requestAuthorization.mockResolvedValue('granted');
  getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({coords: {latitude: 39.1, longitude: -84.5, accuracy: 6}}),
  );
});

describe('nativeLocation', () => {
  it('returns the position with its accuracy', async () => {
    expect(await nativeLocation.getCurrentPosition()).toEqual({
      status: 'available',
      coordinates: {lat: 39.1, lon: -84.5},
      accuracyMeters: 6,
    });
  });

  it('overrides the infinite default cache age and timeout', async () => {
    await nativeLocation.getCurrentPosition();

    expect(getCurrentPosition.mock.lastCall[2]).toMatchObject({
      maximumAge: 0,
      timeout: 15_000,
    });
  });

  it.each([
    ['denied', 'denied'],
    ['restricted', 'denied'],
    ['disabled', 'unavailable'],
  ] as const)(
    'maps the iOS authorization %s to %s',
    async (authorization, status) => {
      requestAuthorization.mockResolvedValue(authorization);

      expect(await nativeLocation.getCurrentPosition()).toEqual({status});
    },
  );

  it.each([
    ['granted', 'granted', 'available'],
    ['denied', 'granted', 'available'],
    ['denied', 'denied', 'denied'],
    ['never_ask_again', 'never_ask_again', 'denied'],
  ])(
    'maps Android permissions fine=%s, coarse=%s to %s',
    async (fine, coarse, status) => {
      jest.replaceProperty(Platform, 'OS', 'android');
      PermissionsAndroid.requestMultiple = jest.fn().mockResolvedValue({
        'android.permission.ACCESS_FINE_LOCATION': fine,
        'android.permission.ACCESS_COARSE_LOCATION': coarse,
      });

      expect(await nativeLocation.getCurrentPosition()).toMatchObject({status});
    },
  );

  it.each([
    [PositionError.PERMISSION_DENIED, 'denied'],
    [PositionError.POSITION_UNAVAILABLE, 'unavailable'],
    [PositionError.TIMEOUT, 'unavailable'],
    [PositionError.PLAY_SERVICE_NOT_AVAILABLE, 'unavailable'],
    [PositionError.SETTINGS_NOT_SATISFIED, 'unavailable'],
    [PositionError.INTERNAL_ERROR, 'unavailable'],
  ])('maps error code %i to %s', async (code, status) => {
    getCurrentPosition.mockImplementation((_onSuccess, onError) =>
      onError({code}),
    );

    expect(await nativeLocation.getCurrentPosition()).toEqual({status});
  });

  it('resolves when the permission request rejects', async () => {
    requestAuthorization.mockRejectedValue(new Error('E_INVALID_ACTIVITY'));

    expect(await nativeLocation.getCurrentPosition()).toEqual({
      status: 'unavailable',
    });
  });
});
