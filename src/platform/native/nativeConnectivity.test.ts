import NetInfo from '@react-native-community/netinfo';

import {createNativeConnectivity} from './nativeConnectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

function emitNetworkState(isConnected: boolean | null) {
  const [listener] = (NetInfo.addEventListener as jest.Mock).mock.lastCall;
  listener({isConnected, isInternetReachable: false});
}

describe('createNativeConnectivity', () => {
  it('disables the reachability requests to a third-party host', () => {
    createNativeConnectivity();

    const [configuration] = (NetInfo.configure as jest.Mock).mock.lastCall;
    expect(configuration.reachabilityShouldRun()).toBe(false);
  });

  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('maps isConnected=%s to isOnline=%s', (isConnected, expectedIsOnline) => {
    const connectivity = createNativeConnectivity();

    emitNetworkState(isConnected);

    expect(connectivity.isOnline()).toBe(expectedIsOnline);
  });

  it('notifies a listener only of changes', () => {
    const listener = jest.fn();
    createNativeConnectivity().subscribe(listener);

    [true, false, false, true].forEach(emitNetworkState);

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('stops notifying an unsubscribed listener', () => {
    const listener = jest.fn();
    const unsubscribe = createNativeConnectivity().subscribe(listener);

    unsubscribe();
    emitNetworkState(false);

    expect(listener).not.toHaveBeenCalled();
  });
});
