import {screen} from '@testing-library/react-native';
import dayjs from 'dayjs';

import {listDeletedPlaceIds} from '@/database/deletedPlaceRepository';
import {countActivePlaces} from '@/database/savedPlaceRepository';

import {pressButton} from '../../../dev/testing/backup/settingsNavigation';
import {renderApp} from '../../../dev/testing/renderApp';

function buildDeletedPlace(name: string, ageDays: number) {
  return {
    id: name,
    customName: name,
    deletedAt: dayjs()
      .subtract(ageDays * 24, 'hour')
      .toISOString(),
  };
}

async function renderRecentlyDeleted(
  places = [buildDeletedPlace('Depot', 2), buildDeletedPlace('School', 29)],
) {
  const app = await renderApp({places});
  await app.user.press(screen.getByRole('tab', {name: 'Settings'}));
  await pressButton('Recently deleted');
  return app;
}

it('shows the remaining days, latest deletion first', async () => {
  await renderRecentlyDeleted();

  const labels = await screen.findAllByText(/ left$/);

  expect(labels.map(({props}) => props.children)).toEqual([
    '28 days left',
    '1 day left',
  ]);
});

it('restores a place', async () => {
  const {context} = await renderRecentlyDeleted();

  await pressButton('Restore Depot');

  await screen.findByText('Restored to Saved');
  expect(await countActivePlaces(context.database)).toBe(1);
});

it('erases one place after a confirmation', async () => {
  const {context} = await renderRecentlyDeleted();

  await pressButton('Erase Depot');
  await pressButton('Erase');

  await screen.findByText('Erased from this phone');
  expect(await listDeletedPlaceIds(context.database)).toEqual(['School']);
});

it('erases all places after a confirmation', async () => {
  await renderRecentlyDeleted();

  await pressButton('Erase all');
  await pressButton('Erase');

  expect(await screen.findByText('Nothing deleted recently')).toBeOnTheScreen();
});

it('has purged an expired place at launch', async () => {
  await renderRecentlyDeleted([buildDeletedPlace('Depot', 30)]);

  expect(await screen.findByText('Nothing deleted recently')).toBeOnTheScreen();
});
