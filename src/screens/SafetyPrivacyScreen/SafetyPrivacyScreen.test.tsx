import {screen} from '@testing-library/react-native';

import {openSettings} from '../../../dev/testing/backup/settingsNavigation';
import {renderApp} from '../../../dev/testing/renderApp';

it('states every required disclosure', async () => {
  await renderApp();

  await openSettings('Safety and privacy');

  for (const disclosure of [
    /only while safely stopped/,
    /no access or parking rights/,
    /No passwords, door codes/,
    /may be wrong or incomplete/,
    /What needs a connection/,
    /offline maps.*turn-by-turn navigation/,
    /not end-to-end encrypted/,
    /Without a backup or export, uninstalling/,
    /leaves this phone/,
    /Crashlytics also counts each time the app opens/,
  ]) {
    expect(await screen.findByText(disclosure)).toBeOnTheScreen();
  }
});
