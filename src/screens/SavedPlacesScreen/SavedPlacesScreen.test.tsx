import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {ScrollView} from 'react-native';

import {emitAppState} from '../../../dev/testing/emitAppState';
import {renderApp} from '../../../dev/testing/renderApp';

const places = [
  {
    customName: 'Dock 10',
    addressLat: 41,
    lastVisitedAt: '2026-02-01T00:00:00.000Z',
  },
  {
    customName: 'Dock 2',
    favorite: true,
    entrance: {label: 'Side door'},
    note: 'Ring\ntwice',
  },
];

async function openSavedTab() {
  fireEvent.press(await screen.findByRole('tab', {name: 'Saved'}));
}

async function renderSaved(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({places, ...options});
  await openSavedTab();
  await screen.findByText('Dock 2');
  return app;
}

function expectRows(names: string[]) {
  return waitFor(() =>
    expect(
      screen.queryAllByText(/^Dock/).map(({props}) => props.children),
    ).toEqual(names),
  );
}

async function selectSortOrder(name: RegExp) {
  fireEvent.press(screen.getByLabelText(/^Sort:/));
  fireEvent.press(await screen.findByRole('radio', {name}));
}

function typeFilter(text: string) {
  fireEvent.changeText(screen.getByLabelText('Filter saved places'), text);
}

async function deleteRow(name: RegExp) {
  fireEvent(screen.getByRole('button', {name}), 'accessibilityAction', {
    nativeEvent: {actionName: 'delete'},
  });
  fireEvent.press(await screen.findByRole('button', {name: 'Delete'}));
}

it('shows the address, the entrance label and one line of the note', async () => {
  await renderSaved();

  expect(screen.getByRole('button', {name: /Dock 2/})).toHaveTextContent(
    /100 E Main St, Columbus, OH.*Side door · Ring twice/,
  );
});

it('does not repeat the street of a place that is named after it', async () => {
  await renderApp({places: [{customName: '100 E Main St'}]});
  await openSavedTab();

  expect(await screen.findByRole('button', {name: /Main/})).toHaveTextContent(
    /^100 E Main St\s*Columbus, OH$/,
  );
});

it('filters the rows and counts the matches', async () => {
  await renderSaved();

  typeFilter('twice side');

  await expectRows(['Dock 2']);
  expect(screen.getByText('1 of 2 places')).toBeOnTheScreen();
});

it('lists only favorites on request', async () => {
  const {user} = await renderSaved();

  await user.press(screen.getByRole('checkbox', {name: 'Favorites'}));

  await expectRows(['Dock 2']);
});

it('offers to clear a filter without matches', async () => {
  const {user} = await renderSaved();
  typeFilter('bakery');

  await user.press(await screen.findByLabelText('Show all places'));

  expect(await screen.findAllByText(/^Dock/)).toHaveLength(2);
});

it('remembers the sort order', async () => {
  const {restartApp} = await renderSaved();
  await selectSortOrder(/^Name/);
  await screen.findByLabelText('Sort: Name');

  await restartApp();
  await openSavedTab();

  await expectRows(['Dock 2', 'Dock 10']);
});

it('requests the position only once Nearest is chosen', async () => {
  const {fakes} = await renderSaved();
  expect(fakes.location.requestCount).toBe(0);

  await selectSortOrder(/^Nearest/);

  expect(await screen.findByText('72 mi')).toBeOnTheScreen();
});

it('updates the distances on return to the foreground', async () => {
  const {fakes} = await renderSaved({settings: {placeSortOrder: 'nearest'}});
  await screen.findByText('72 mi');
  fakes.location.coordinates = {lat: 42, lon: -83};

  await emitAppState('active');

  expect(await screen.findByText('69 mi')).toBeOnTheScreen();
});

describe('after a new position', () => {
  async function movePosition(lat: number) {
    // The Recent and Nearest orders agree, so the first position does not reorder the rows.
    const {fakes} = await renderSaved({
      places: [
        {customName: 'Dock 10', addressLat: 41},
        {customName: 'Dock 2', lastVisitedAt: '2026-02-01T00:00:00.000Z'},
      ],
      settings: {placeSortOrder: 'nearest'},
    });
    await screen.findByText('72 mi');
    jest.mocked(ScrollView.prototype.scrollTo).mockClear();
    fakes.location.coordinates = {lat, lon: -83};
    await emitAppState('active');
  }

  it('keeps the scroll offset if the nearest place is the same', async () => {
    await movePosition(40);

    await screen.findByText('69 mi');
    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });

  it('scrolls to the top if the nearest place changed', async () => {
    await movePosition(41.5);

    await waitFor(() =>
      expect(ScrollView.prototype.scrollTo).toHaveBeenCalled(),
    );
  });
});

it.each([
  ['denied', /Location access is off/],
  ['unavailable', /No location found/],
] as const)(
  'explains a position that is %s, and retries on request',
  async (mode, message) => {
    const {fakes, user} = await renderSaved();
    fakes.location.mode = mode;
    await selectSortOrder(/^Nearest/);
    await screen.findByText(message);
    await expectRows(['Dock 10', 'Dock 2']);
    fakes.location.mode = 'precise';

    await user.press(screen.getByLabelText('Retry'));

    expect(await screen.findByText('72 mi')).toBeOnTheScreen();
  },
);

it('does not repeat a denied permission request by itself', async () => {
  const {fakes, user} = await renderSaved();
  fakes.location.mode = 'denied';
  await selectSortOrder(/^Nearest/);
  await screen.findByText(/Location access is off/);

  await emitAppState('active');
  await user.press(screen.getByRole('tab', {name: 'Search'}));
  await openSavedTab();

  expect(fakes.location.requestCount).toBe(1);
});

it('deletes through the screen reader action, after a confirmation', async () => {
  await renderSaved();

  await deleteRow(/Dock 2/);

  await expectRows(['Dock 10']);
});

it('shows a failed read instead of the empty state, and retries it', async () => {
  const {fakes, user} = await renderApp({places});
  fakes.sql.failingStatementPattern = /FROM savedPlaces/;
  await openSavedTab();
  await screen.findByText(/Could not read your saved data/);
  expect(screen.queryByText(/No saved places yet/)).not.toBeOnTheScreen();
  fakes.sql.failingStatementPattern = null;

  await user.press(screen.getByLabelText('Retry'));

  await expectRows(['Dock 10', 'Dock 2']);
});
