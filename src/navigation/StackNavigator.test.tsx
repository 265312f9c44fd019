import {screen} from '@testing-library/react-native';
import {ScreenStackItem} from 'react-native-screens';

import {emitAppState} from '../../dev/testing/emitAppState';
import {
  findButton,
  renderCommunityLayer,
  renderMyContributions,
} from '../../dev/testing/renderCommunityLayer';

async function findSignInPresentation() {
  await findButton('Send code');
  return screen.UNSAFE_getAllByType(ScreenStackItem).at(-1)?.props
    .stackPresentation;
}

it('pushes Sign in above a card', async () => {
  const {user} = await renderMyContributions({isSignedIn: false});

  await user.press(await findButton(/^Sign in/));

  expect(await findSignInPresentation()).toBe('push');
});

it('presents Sign in at full height above a sheet', async () => {
  const {user, fakes} = await renderCommunityLayer();
  await user.press(await findButton('Suggest correction'));
  fakes.secureStorage.credentials = null;
  await emitAppState('active');

  await user.press(await findButton('Sign in to send'));

  expect(await findSignInPresentation()).toBe('fullScreenModal');
});
