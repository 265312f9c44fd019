import {NativeModules} from 'react-native';
import Config from 'react-native-config';

import {readNativeConfiguration} from './nativeConfiguration';

jest.mock('react-native-config', () => ({}));

const METRO_BUNDLE_URL = 'http://localhost:8081/index.bundle';
const EMBEDDED_BUNDLE_URL = 'assets://index.android.bundle';

function readApiBaseUrl(scriptURL: string, configuredUrl?: string) {
  NativeModules.SourceCode.getConstants = () => ({scriptURL});
  Config.API_BASE_URL = configuredUrl;
  return readNativeConfiguration().apiBaseUrl;
}

describe('readNativeConfiguration', () => {
  it.each(['10.0.2.2', 'localhost', '192.168.1.20'])(
    'defaults to port 8000 of the Metro host %s',
    hostname => {
      expect(
        readApiBaseUrl(`http://${hostname}:8081/index.bundle?dev=true`),
      ).toBe(`http://${hostname}:8000`);
    },
  );

  it('prefers API_BASE_URL to the Metro host', () => {
    expect(readApiBaseUrl(METRO_BUNDLE_URL, 'http://localhost:9000')).toBe(
      'http://localhost:9000',
    );
  });

  it('keeps a path prefix and removes the trailing slash', () => {
    expect(
      readApiBaseUrl(EMBEDDED_BUNDLE_URL, 'https://example.com/api/'),
    ).toBe('https://example.com/api');
  });

  it.each([undefined, '', 'http://example.com'])(
    'refuses API_BASE_URL=%j in an embedded bundle',
    configuredUrl => {
      expect(() => readApiBaseUrl(EMBEDDED_BUNDLE_URL, configuredUrl)).toThrow(
        'expected an https:// URL',
      );
    },
  );
});
