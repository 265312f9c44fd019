import {Platform} from 'react-native';
import Config from 'react-native-config';

import type {MapAdapter} from '@/platform/map';

import {GoogleMapCanvas} from './GoogleMapCanvas';

// Google restricts a key to one platform, so each has its own.
function getApiKey(): string | undefined {
  return Platform.OS === 'ios'
    ? Config.GOOGLE_MAPS_IOS_API_KEY
    : Config.GOOGLE_MAPS_ANDROID_API_KEY;
}

export const nativeMap: MapAdapter = {
  isAvailable: () => Boolean(getApiKey()),
  MapCanvas: GoogleMapCanvas,
};
