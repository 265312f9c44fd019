import {screen} from '@testing-library/react-native';

import {buildRecentPlaceSeed, buildServerPin} from './communityBuilders';
import {renderApp} from './renderApp';

type RenderOptions = Parameters<typeof renderApp>[0];

/** By default the user is signed in, and the place has an entrance, a note and a community pin. */
export async function renderCommunityPlace(
  options?: RenderOptions,
): ReturnType<typeof renderApp> {
  const app = await renderApp({
    isSignedIn: true,
    ...buildRecentPlaceSeed({entrance: {}, note: 'Ring bell twice.'}),
    prepare: ({api}) => api.onGet('/pins').reply(200, {pin: buildServerPin()}),
    ...options,
  });
  await app.user.press(await screen.findByText('Riverside Medical Supply'));
  return app;
}

export async function renderCommunityLayer(
  options?: RenderOptions,
): ReturnType<typeof renderApp> {
  const app = await renderCommunityPlace(options);
  await app.user.press(await screen.findByRole('tab', {name: 'Community'}));
  return app;
}

export function findButton(
  name: string | RegExp,
): ReturnType<typeof screen.findByRole> {
  return screen.findByRole('button', {name});
}

export async function renderMyContributions(
  options?: RenderOptions,
): ReturnType<typeof renderApp> {
  const app = await renderApp({isSignedIn: true, ...options});
  await app.user.press(await screen.findByRole('tab', {name: 'Settings'}));
  await app.user.press(await findButton(/My contributions/));
  return app;
}
