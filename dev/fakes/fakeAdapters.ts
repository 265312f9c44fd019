import type {PlatformAdapters} from '@/platform/platformAdapters';

import {FakeClipboard} from './fakeClipboard';
import {FakeConnectivity} from './fakeConnectivity';
import {FakeCrashReporter} from './fakeCrashReporter';
import {FakeFiles} from './fakeFiles';
import {FakeLocation} from './fakeLocation';
import {FakeSecureStorage} from './fakeSecureStorage';
import {FakeSplashScreen} from './fakeSplashScreen';
import {FakeSql, type FakeSqlOptions} from './fakeSql';
import {FakeMap} from './map/fakeMap';
import {webCrypto} from './webCrypto';
import {version} from '../../package.json';

export interface FakeAdapters extends PlatformAdapters {
  clipboard: FakeClipboard;
  connectivity: FakeConnectivity;
  crashReporter: FakeCrashReporter;
  files: FakeFiles;
  location: FakeLocation;
  map: FakeMap;
  secureStorage: FakeSecureStorage;
  splashScreen: FakeSplashScreen;
  sql: FakeSql;
}

export function createFakeAdapters(sqlOptions?: FakeSqlOptions): FakeAdapters {
  const map = new FakeMap();
  return {
    clipboard: new FakeClipboard(),
    configuration: {apiBaseUrl: 'http://localhost', appVersion: version},
    connectivity: new FakeConnectivity(),
    crashReporter: new FakeCrashReporter(),
    crypto: webCrypto,
    files: new FakeFiles(),
    location: new FakeLocation(map.getViewedCoordinates),
    map,
    secureStorage: new FakeSecureStorage(),
    splashScreen: new FakeSplashScreen(),
    sql: new FakeSql(sqlOptions),
  };
}
