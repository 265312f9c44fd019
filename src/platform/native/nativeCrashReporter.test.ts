import {inspect} from 'node:util';

import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';
import {AxiosError, AxiosHeaders} from 'axios';
import {NitroSQLiteError} from 'react-native-nitro-sqlite';

import {createNativeCrashReporter} from './nativeCrashReporter';

jest.mock('@react-native-firebase/app', () => ({getApps: jest.fn()}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));
jest.mock('react-native-nitro-modules', () =>
  require('./__tests__/nitroModulesMock'),
);

const PRIVATE_TEXT = 'Gate code 4471 at 39.09793';
const PRIVATE_ERRORS = [
  [
    'AxiosError',
    new AxiosError('Network Error', 'ERR_NETWORK', {
      params: {q: PRIVATE_TEXT},
      headers: new AxiosHeaders({Authorization: PRIVATE_TEXT}),
    }),
  ],
  ['NitroSQLiteError', new NitroSQLiteError(`near "${PRIVATE_TEXT}"`)],
  ['UnknownError', PRIVATE_TEXT],
] as const;

const reactNativeHandler = jest.fn();
const crashlyticsHandler = jest.fn();
const enablePromiseRejectionTracker = jest.fn();

function startCrashReporter({
  hasFirebaseApp = true,
  isCollectionEnabled = true,
} = {}) {
  (getApps as jest.Mock).mockReturnValue(hasFirebaseApp ? [{}] : []);
  (getCrashlytics as jest.Mock).mockImplementation(() => {
    ErrorUtils.setGlobalHandler(crashlyticsHandler);
    return {isCrashlyticsCollectionEnabled: isCollectionEnabled};
  });
  return createNativeCrashReporter();
}

function serializeCalls({mock}: jest.Mock) {
  return inspect(mock.calls, {depth: null, showHidden: true});
}

beforeEach(() => {
  jest.clearAllMocks();
  ErrorUtils.setGlobalHandler(reactNativeHandler);
  Object.assign(globalThis, {HermesInternal: {enablePromiseRejectionTracker}});
});

describe('createNativeCrashReporter', () => {
  it('uploads a recorded error', () => {
    const error = new Error('TypeError');

    startCrashReporter().recordError(error);

    expect(recordError).toHaveBeenCalledWith(expect.anything(), error);
  });

  it.each(PRIVATE_ERRORS)('redacts an uncaught %s', (name, error) => {
    startCrashReporter();

    ErrorUtils.getGlobalHandler()(error, true);

    expect(crashlyticsHandler).toHaveBeenCalledWith(
      expect.objectContaining({name}),
      true,
    );
    expect(serializeCalls(crashlyticsHandler)).not.toContain(PRIVATE_TEXT);
  });

  it.each(PRIVATE_ERRORS)(
    'redacts an unhandled %s rejection',
    (name, error) => {
      startCrashReporter();

      enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, error);

      const upload = serializeCalls(recordError as jest.Mock);
      expect(upload).toContain(name);
      expect(upload).not.toContain(PRIVATE_TEXT);
    },
  );

  it('leaves Crashlytics alone without the Firebase files', () => {
    startCrashReporter({hasFirebaseApp: false}).recordError(new Error());

    expect(getCrashlytics).not.toHaveBeenCalled();
    expect(recordError).not.toHaveBeenCalled();
  });

  it('keeps error messages when collection is disabled, as in a debug build', () => {
    startCrashReporter({isCollectionEnabled: false});

    expect(ErrorUtils.getGlobalHandler()).toBe(crashlyticsHandler);
  });
});
