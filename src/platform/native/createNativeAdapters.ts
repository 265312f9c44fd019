import type {PlatformAdapters} from '@/platform/platformAdapters';

import {nativeClipboard} from './nativeClipboard';
import {readNativeConfiguration} from './nativeConfiguration';
import {createNativeConnectivity} from './nativeConnectivity';
import {createNativeCrashReporter} from './nativeCrashReporter';
import {nativeCrypto} from './nativeCrypto';
import {nativeFiles} from './nativeFiles';
import {nativeLocation} from './nativeLocation';
import {nativeMap} from './nativeMap';
import {nativeSecureStorage} from './nativeSecureStorage';
import {nativeSplashScreen} from './nativeSplashScreen';
import {createNativeSql} from './nativeSql';

export function createNativeAdapters(): PlatformAdapters {
  return {
    // First, so that a failure in another adapter's setup is reported.
    crashReporter: createNativeCrashReporter(),
    clipboard: nativeClipboard,
    configuration: readNativeConfiguration(),
    connectivity: createNativeConnectivity(),
    crypto: nativeCrypto,
    files: nativeFiles,
    location: nativeLocation,
    map: nativeMap,
    secureStorage: nativeSecureStorage,
    splashScreen: nativeSplashScreen,
    sql: createNativeSql(),
  };
}
