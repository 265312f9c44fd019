import {fireEvent, screen} from '@testing-library/react-native';

import {
  advanceTime,
  buildResponse,
  renderSearch,
  typeQuery,
} from './renderSearch';

it('sends only the text that stays for 300 ms', async () => {
  const {api} = await renderSearch();

  await typeQuery('100 Mai', 299);
  await typeQuery('100 Main', 300);

  expect(api.history.get.map(request => request.params.q)).toEqual([
    '100 Main',
  ]);
});

it.each(['10', 'Jane Doe', `100 ${'a'.repeat(200)}`])(
  'does not send unsendable query %#',
  async query => {
    const {api} = await renderSearch();

    await typeQuery(query);

    expect(api.history.get).toEqual([]);
  },
);

it('cancels a superseded request', async () => {
  const {api} = await renderSearch();
  api.onGet('/search').reply(() => new Promise(() => {}));
  await typeQuery('100 Main');

  await typeQuery('100 Main St');

  expect(api.history.get.map(request => request.signal.aborted)).toEqual([
    true,
    false,
  ]);
});

it('keeps the results on screen while the next ones load', async () => {
  const {api} = await renderSearch();
  await typeQuery('100 Main');
  await screen.findByText('100 E Main St');
  api.onGet('/search').reply(() => new Promise(() => {}));

  await typeQuery('100 Main St');
  await advanceTime(1000);

  expect(screen.getByText('100 E Main St')).toBeOnTheScreen();
});

it('does not show the results of a cleared query for the next one', async () => {
  await renderSearch();
  await typeQuery('100 Main');
  await screen.findByText('100 E Main St');
  await typeQuery('');
  await advanceTime(10);

  await typeQuery('200 Oak Ave', 0);

  expect(screen.queryByText('100 E Main St')).toBeNull();
});

it('makes no request offline', async () => {
  const {api} = await renderSearch({isOnline: false});

  await typeQuery('100 Main St');

  expect(api.history.get).toEqual([]);
});

it('resumes the search on reconnection', async () => {
  const {setOnline} = await renderSearch({isOnline: false});
  await typeQuery('100 Main St');

  await setOnline(true);

  expect(await screen.findByText('100 E Main St')).toBeOnTheScreen();
});

it('retries a failed search on request', async () => {
  const {api} = await renderSearch();
  api.onGet('/search').networkError();
  await typeQuery('100 Main St');
  const retryButton = await screen.findByRole('button', {name: 'Retry'});
  api.onGet('/search').reply(200, buildResponse());

  fireEvent.press(retryButton);

  expect(await screen.findByText('100 E Main St')).toBeOnTheScreen();
});

it.each(['200 Oak Ave', '100 Main St Apt 9'])(
  'withdraws the results for another door while %j loads',
  async nextQuery => {
    const {api} = await renderSearch();
    await typeQuery('100 Main St Apt 4');
    await screen.findByText('100 E Main St');
    api.onGet('/search').reply(() => new Promise(() => {}));

    await typeQuery(nextQuery);

    expect(screen.queryByText('100 E Main St')).toBeNull();
  },
);
