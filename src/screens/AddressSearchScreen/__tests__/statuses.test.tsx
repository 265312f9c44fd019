import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {
  buildResponse,
  buildResult,
  renderSearch,
  typeQuery,
} from './renderSearch';

it.each([
  ['approximate building location', {}],
  ['Searching Ohio only. “TX” was ignored.', {ignoredText: 'TX'}],
  ['Too many matches to show. Add a city or ZIP.', {isTruncated: true}],
  ['Similar addresses', {results: [buildResult({isExactMatch: false})]}],
  ['Community pin', {results: [buildResult({hasCommunityPin: true})]}],
  ['Keep typing the street name', {results: [], isQueryIncomplete: true}],
  ['No match in Ohio', {results: []}],
  ['Add it myself', {results: []}],
  ['Add it myself', {results: [], isQueryIncomplete: true}],
])('shows %j for its response', async (expectedText, overrides) => {
  await renderSearch({response: buildResponse(overrides)});

  await typeQuery('100 Main St');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
  [503, 'Search needs a connection'],
  [429, 'Too many searches right now'],
])('explains status %i', async (status, expectedText) => {
  const {api} = await renderSearch();
  api.onGet('/search').reply(status, {});

  await typeQuery('100 Main St');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each(['5th Ave', 'Main St 43215', 'Main St Apt 4'])(
  'asks for the house number that %j lacks',
  async query => {
    const response = buildResponse({results: [], isQueryIncomplete: true});
    await renderSearch({response});

    await typeQuery(query);

    expect(await screen.findByText('Add a house number')).toBeOnTheScreen();
  },
);

it('does not promise to search a name after reconnection', async () => {
  await renderSearch({isOnline: false});

  await typeQuery('Jane Doe');

  expect(screen.getByText('Add a house number')).toBeOnTheScreen();
});

it('matches a saved place from the first character while offline', async () => {
  await renderSearch({isOnline: false, places: [{customName: 'Quarry'}]});

  await typeQuery('q', 0);

  expect(await screen.findByText('Your saved places')).toBeOnTheScreen();
});

it('announces a search without a match', async () => {
  await renderSearch({response: buildResponse({results: []})});
  const announceSpy = jest
    .spyOn(AccessibilityInfo, 'announceForAccessibility')
    .mockClear();

  await typeQuery('100 Main St');
  await screen.findByText('No match in Ohio');

  expect(announceSpy).toHaveBeenCalledWith('No match in Ohio');
});
