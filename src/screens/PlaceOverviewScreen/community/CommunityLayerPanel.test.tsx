import {screen, waitFor} from '@testing-library/react-native';

import {listPlaceRecords} from '@/database/placeRecords';

import {
  buildCachedPin,
  buildContribution,
  buildRecentPlaceSeed,
  buildServerPin,
} from '../../../../dev/testing/communityBuilders';
import {deferReply} from '../../../../dev/testing/deferReply';
import {
  findButton,
  renderCommunityLayer,
  renderCommunityPlace,
} from '../../../../dev/testing/renderCommunityLayer';

const CACHED_PIN_ROWS = {communityPinCache: [buildCachedPin()]};
const OUTDATED_LABEL = /^Saved Jan 6, (2026, )?2:15 PM, may be outdated$/;

describe('pin states', () => {
  it('shows the fetched pin with its distance and the disclaimer', async () => {
    await renderCommunityLayer({isSignedIn: false});

    expect(await screen.findByText(/^Fetched at/)).toBeVisible();
    expect(
      screen.getByText(/^7 confirmations · \d+ ft from your entrance$/),
    ).toBeVisible();
    expect(screen.getByText(/carry no guarantee/)).toBeVisible();
  });

  it('measures from the address when there is no personal entrance', async () => {
    await renderCommunityLayer(buildRecentPlaceSeed());

    expect(
      await screen.findByText('7 confirmations · 145 ft from the address'),
    ).toBeVisible();
  });

  it('shows the cached pin while the request is unanswered', async () => {
    let pinRequest!: ReturnType<typeof deferReply>;
    await renderCommunityLayer({
      rowsByTable: CACHED_PIN_ROWS,
      prepare: ({api}) => {
        pinRequest = deferReply(api.onGet('/pins'));
      },
    });
    expect(await screen.findByText('East lobby')).toBeVisible();

    (await pinRequest)(200, {pin: null});

    expect(await screen.findByText('No community pin yet')).toBeVisible();
  });

  it.each([true, false])(
    'marks a cached pin that cannot be refreshed when isOnline=%s',
    async isOnline => {
      await renderCommunityLayer({
        isOnline,
        rowsByTable: CACHED_PIN_ROWS,
        prepare: undefined,
      });

      expect(await screen.findByText(OUTDATED_LABEL)).toBeVisible();
    },
  );

  it('loads the pin on reconnection', async () => {
    const {setOnline} = await renderCommunityLayer({isOnline: false});
    await screen.findByText(/needs a connection/);

    await setOnline(true);

    expect(await screen.findByText('East lobby')).toBeVisible();
  });

  it('retries a failed request', async () => {
    const {user, api} = await renderCommunityLayer({prepare: undefined});
    const retryButton = await findButton('Retry');
    api.onGet('/pins').reply(200, {pin: buildServerPin()});

    await user.press(retryButton);

    expect(await screen.findByText('East lobby')).toBeVisible();
  });

  it('retries a failed request when the place is edited, without a visit to the tab', async () => {
    const {user, api} = await renderCommunityPlace({
      ...buildRecentPlaceSeed(),
      prepare: undefined,
    });
    const favoriteButton = await findButton(/favorite/i);
    api.onGet('/pins').reply(200, {pin: buildServerPin()});

    await user.press(favoriteButton);

    expect(
      await screen.findByText(/A community pin is available/),
    ).toBeVisible();
  });
});

describe('actions', () => {
  it('confirms with the pin’s own coordinates and label, once', async () => {
    const {user, api} = await renderCommunityLayer();
    const pin = buildServerPin();
    api.onPost('/contributions').reply(200, {pin});

    await user.press(
      await screen.findByRole('button', {name: 'Confirm', disabled: false}),
    );

    expect(await findButton('Confirmed')).toBeDisabled();
    const {id: targetPinId, placeKey, lat, lon, label} = pin;
    expect(JSON.parse(api.history.post[0]?.data)).toEqual({
      placeKey,
      lat,
      lon,
      label,
      targetPinId,
    });
  });

  it('does not offer to resend against the pin that caused the conflict', async () => {
    const {user, api} = await renderCommunityLayer();
    await screen.findByText(/^Fetched at/);
    api.onPost('/contributions').reply(409, {code: 'stale_target_pin'});
    api.onGet('/pins').networkError();
    await user.press(
      await screen.findByRole('button', {name: 'Confirm', disabled: false}),
    );

    await user.press(await findButton('Review and resend'));

    expect(
      await screen.findByText(/Could not load the community pin/),
    ).toBeOnTheScreen();
  });

  it('disables Confirm while a contribution for the address is unresolved', async () => {
    await renderCommunityLayer({
      rowsByTable: {contributions: [buildContribution()]},
    });

    expect(await screen.findByText('Pending')).toBeVisible();
    expect(await findButton('Confirm')).toBeDisabled();
  });

  it('opens the Entrance Editor at the pin without writing an entrance', async () => {
    const {user, context, fakes} = await renderCommunityLayer(
      buildRecentPlaceSeed(),
    );
    const {lat, lon} = buildServerPin();

    await user.press(await findButton('Use as my entrance'));

    await findButton('Save my entrance');
    await waitFor(() =>
      expect(fakes.map.getTopCanvas().getProps().initialCamera.center).toEqual({
        lat,
        lon,
      }),
    );
    expect((await listPlaceRecords(context.database)).entrances).toEqual([]);
  });

  it.each([
    ['Sign in to contribute', {isSignedIn: false}],
    ['Contributing needs a connection', {isOnline: false}],
    ['No community pins here', buildRecentPlaceSeed({providerRef: null})],
  ])('explains "%s" from the menu', async (title, options) => {
    const {user} = await renderCommunityPlace(options);

    await user.press(await findButton('More actions'));
    await user.press(await findButton('Contribute'));

    expect(await screen.findByRole('heading', {name: title})).toBeOnTheScreen();
  });
});
