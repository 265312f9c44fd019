import {screen} from '@testing-library/react-native';

import {renderApp} from './renderApp';

it('keeps the database across a restart', async () => {
  const {user, restartApp} = await renderApp({
    settings: {safetyAcknowledged: false},
  });
  await user.press(screen.getByRole('button', {name: 'I understand'}));
  await screen.findByRole('tab', {name: 'Saved'});

  await restartApp();

  expect(screen.getByRole('tab', {name: 'Saved'})).toBeOnTheScreen();
});
