import {screen} from '@testing-library/react-native';

import {renderApp} from '../../dev/testing/renderApp';

it('tells the user when a renewal at app open gives 401', async () => {
  await renderApp({
    isSignedIn: true,
    settings: {tokenReceivedAt: '2020-01-01T00:00:00.000Z'},
    prepare: ({api}) => api.onPost('/auth/refresh').reply(401),
  });

  expect(await screen.findByText(/^You were signed out/)).toBeOnTheScreen();
});
