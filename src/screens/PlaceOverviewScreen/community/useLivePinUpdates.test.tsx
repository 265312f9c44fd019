import {act, screen} from '@testing-library/react-native';

import {buildServerPin} from '../../../../dev/testing/communityBuilders';
import {emitAppState} from '../../../../dev/testing/emitAppState';
import {
  findButton,
  renderCommunityLayer,
} from '../../../../dev/testing/renderCommunityLayer';

it('refetches the pin after an announcement', async () => {
  const {api, sockets} = await renderCommunityLayer();
  await screen.findByText('East lobby');
  api.onGet('/pins').reply(200, {pin: buildServerPin({label: 'West lobby'})});

  await act(async () => sockets[0]?.emitEvent('message'));

  expect(await screen.findByText('West lobby')).toBeVisible();
});

it('closes the socket on the Mine tab', async () => {
  const {user, sockets} = await renderCommunityLayer();

  await user.press(screen.getByRole('tab', {name: 'Mine'}));

  expect(sockets).toMatchObject([{isClosed: true}]);
});

it('closes the socket under another screen', async () => {
  const {user, sockets} = await renderCommunityLayer();

  await user.press(await findButton('Use as my entrance'));

  expect(sockets).toMatchObject([{isClosed: true}]);
});

it('closes the socket in the background', async () => {
  const {sockets} = await renderCommunityLayer();

  await emitAppState('background');

  expect(sockets).toMatchObject([{isClosed: true}]);
});

it('reopens the socket in the foreground', async () => {
  const {sockets} = await renderCommunityLayer();
  await screen.findByText('East lobby');
  await emitAppState('background');

  await emitAppState('active');

  expect(sockets).toMatchObject([{isClosed: true}, {isClosed: false}]);
});
