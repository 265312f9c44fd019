import {render, screen, userEvent} from '@testing-library/react-native';
import axios from 'axios';
import {AppRegistry, NativeModules} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {install} from 'react-native-quick-crypto';

import {resetNativeDatabase} from '@/platform/native/__tests__/nitroModulesMock';

jest.mock('./global.css', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () =>
  require('@/platform/native/__tests__/fileSystemMock'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@react-native-firebase/app', () => ({getApps: () => []}));
jest.mock('@react-native-firebase/crashlytics', () => ({}));
jest.mock('react-native-bootsplash', () => ({hide: jest.fn(async () => {})}));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: async () => false,
  resetGenericPassword: async () => true,
}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-nitro-modules', () =>
  require('@/platform/native/__tests__/nitroModulesMock'),
);
jest.mock('react-native-quick-crypto', () =>
  require('@/platform/native/__tests__/quickCryptoMock'),
);
jest.mock('react-native-share', () => ({}));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const httpAdapter = jest.fn().mockRejectedValue(new Error('Network Error'));

function launchApp() {
  const [, getRootComponent] = registerComponent.mock.calls.find(
    ([appName]) => appName === 'Doormark',
  )!;
  const RootComponent = getRootComponent();
  render(<RootComponent />);
}

async function acceptSafetyNotice() {
  await userEvent.press(
    await screen.findByRole('button', {name: 'I understand'}),
  );
  await screen.findByRole('tab', {name: 'Saved'});
}

beforeAll(() => {
  // The query cache's real garbage collection timers would keep Jest running.
  jest.useFakeTimers({doNotFake: ['nextTick']});
  axios.defaults.adapter = httpAdapter;
  NativeModules.SourceCode.getConstants = () => ({
    scriptURL: 'http://localhost:8081/index.bundle',
  });
  require('./index');
});

beforeEach(resetNativeDatabase);

describe('index.js, without .env or Firebase files', () => {
  it('installs the global crypto object', () => {
    expect(install).toHaveBeenCalledTimes(1);
  });

  it('replaces the splash screen with the safety notice', async () => {
    launchApp();

    expect(await screen.findByText('I understand')).toBeOnTheScreen();
    expect(BootSplash.hide).toHaveBeenCalled();
  });

  it('sends no request during the first launch', async () => {
    launchApp();

    await acceptSafetyNotice();

    expect(httpAdapter).not.toHaveBeenCalled();
  });

  it('reads what an earlier launch stored', async () => {
    launchApp();
    await acceptSafetyNotice();
    screen.unmount();

    launchApp();

    expect(await screen.findByRole('tab', {name: 'Saved'})).toBeOnTheScreen();
  });
});
