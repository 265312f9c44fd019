import {PermissionsAndroid, Platform} from 'react-native';
import Geolocation, {
  PositionError,
  type AuthorizationResult,
} from 'react-native-geolocation-service';

import type {LocationAdapter, PositionResult} from '@/platform/location';

import {convertFromLatLng} from './latLng';

const POSITION_TIMEOUT_MS = 15_000;

async function requestPermission(): Promise<AuthorizationResult> {
  if (Platform.OS === 'ios') {
    return Geolocation.requestAuthorization('whenInUse');
  }
  // From Android 12 the user can grant the coarse permission alone.
  const statuses = await PermissionsAndroid.requestMultiple([
    PermissionsAndroid.PERMISSIONS.ACCESS_FINE_LOCATION,
    PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
  ]);
  return Object.values(statuses).includes('granted') ? 'granted' : 'denied';
}

function readPosition(): Promise<PositionResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({coords}) =>
        resolve({
          status: 'available',
          coordinates: convertFromLatLng(coords),
          accuracyMeters: coords.accuracy,
        }),
      ({code}) =>
        resolve({
          status:
            code === PositionError.PERMISSION_DENIED ? 'denied' : 'unavailable',
        }),
      {
        accuracy: {android: 'high', ios: 'best'},
        maximumAge: 0,
        timeout: POSITION_TIMEOUT_MS,
        // Uses GPS when the user declines Google's location accuracy dialog.
        forceRequestLocation: true,
      },
    );
  });
}

export const nativeLocation: LocationAdapter = {
  async getCurrentPosition() {
    try {
      const authorization = await requestPermission();
      if (authorization === 'granted') {
        return await readPosition();
      }
      return {status: authorization === 'disabled' ? 'unavailable' : 'denied'};
    } catch {
      return {status: 'unavailable'};
    }
  },
};
