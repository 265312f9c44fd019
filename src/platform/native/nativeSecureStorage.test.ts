import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import {nativeSecureStorage} from './nativeSecureStorage';

jest.mock('react-native-keychain', () => {
  require('react-native').NativeModules.RNKeychainManager = {
    getConstants: () => ({}),
  };
  return {
    ...jest.requireActual('react-native-keychain'),
    getGenericPassword: jest.fn(),
    resetGenericPassword: jest.fn(),
    setGenericPassword: jest.fn(),
  };
});

const CREDENTIALS = {uid: 'user-1', token: 'token-1'};
const SERVICE_OPTIONS = {service: 'app.doormark.session'};

describe('nativeSecureStorage', () => {
  it('stores credentials for this device only', async () => {
    (setGenericPassword as jest.Mock).mockResolvedValue(SERVICE_OPTIONS);

    await nativeSecureStorage.setCredentials(CREDENTIALS);

    expect(setGenericPassword).toHaveBeenCalledWith('user-1', 'token-1', {
      ...SERVICE_OPTIONS,
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });

  it('rejects when the write resolves to false', async () => {
    jest.mocked(setGenericPassword).mockResolvedValue(false);

    await expect(
      nativeSecureStorage.setCredentials(CREDENTIALS),
    ).rejects.toThrow('Keychain write failed');
  });

  it('reads the stored credentials', async () => {
    (getGenericPassword as jest.Mock).mockResolvedValue({
      username: 'user-1',
      password: 'token-1',
    });

    expect(await nativeSecureStorage.getCredentials()).toEqual(CREDENTIALS);
    expect(getGenericPassword).toHaveBeenCalledWith(SERVICE_OPTIONS);
  });

  it('returns null when the keychain has no entry', async () => {
    jest.mocked(getGenericPassword).mockResolvedValue(false);

    expect(await nativeSecureStorage.getCredentials()).toBeNull();
  });

  it('rejects when the keychain is unreadable', async () => {
    jest.mocked(getGenericPassword).mockRejectedValue(new Error('Locked'));

    await expect(nativeSecureStorage.getCredentials()).rejects.toThrow(
      'Locked',
    );
  });

  it('clears the entry of the same service', async () => {
    await nativeSecureStorage.clearCredentials();

    expect(resetGenericPassword).toHaveBeenCalledWith(SERVICE_OPTIONS);
  });
});
