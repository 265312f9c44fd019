import dayjs from 'dayjs';

import {listDeletedPlaceIds} from '@/database/deletedPlaceRepository';
import {listPlaceRecords} from '@/database/placeRecords';
import {getSettings} from '@/database/settingsRepository';

import {
  deletePlace,
  eraseDeletedPlaces,
  purgeExpiredPlaces,
  restoreDeletedPlace,
} from './deletedPlaceService';
import {getPlaceDetails} from './placeService';
import {createTestContext} from '../../dev/testing/createTestContext';

const place = {id: 'place', entrance: {}, note: 'Ring twice'};
const deletedPlace = {...place, deletedAt: dayjs().toISOString()};
const retentionStart = dayjs().subtract(30 * 24, 'hour');

it('restores a deleted place with its entrance and note', async () => {
  const {context} = await createTestContext({places: [place]});
  const details = await getPlaceDetails(context, place.id);
  await deletePlace(context, place.id);
  expect(await getPlaceDetails(context, place.id)).toBeNull();

  await restoreDeletedPlace(context, place.id);

  expect(await getPlaceDetails(context, place.id)).toEqual(details);
});

it('erases a place with its entrance, note and draft', async () => {
  const {context} = await createTestContext({
    places: [deletedPlace],
    rowsByTable: {
      noteDrafts: [
        {
          draftKey: place.id,
          placeId: place.id,
          text: 'Ring',
          updatedAt: deletedPlace.deletedAt,
        },
      ],
    },
  });

  await eraseDeletedPlaces(context, [place.id]);

  expect(await listPlaceRecords(context.database)).toEqual({
    places: [],
    entrances: [],
    notes: [],
  });
  expect(await context.database.execute('SELECT * FROM noteDrafts')).toEqual(
    [],
  );
});

it('does not erase a place that is not deleted', async () => {
  const {context} = await createTestContext({places: [place]});

  await eraseDeletedPlaces(context, [place.id]);
  await eraseDeletedPlaces(context, 'all');

  expect(await getPlaceDetails(context, place.id)).not.toBeNull();
});

it('counts restoring and erasing as edits', async () => {
  const {context} = await createTestContext({
    places: [deletedPlace, {...deletedPlace, id: 'other'}],
  });

  await restoreDeletedPlace(context, place.id);
  await eraseDeletedPlaces(context, ['other']);

  expect((await getSettings(context.database)).dataRevision).toBe(2);
});

it('purges only the places deleted at least 30 days ago', async () => {
  const {context} = await createTestContext({
    places: [
      {id: 'expired', deletedAt: retentionStart.toISOString()},
      {id: 'retained', deletedAt: retentionStart.add(1, 'hour').toISOString()},
    ],
  });

  await purgeExpiredPlaces(context);

  expect(await listDeletedPlaceIds(context.database)).toEqual(['retained']);
});

it('keeps dataRevision when the purge finds nothing', async () => {
  const {context} = await createTestContext({places: [deletedPlace]});

  await purgeExpiredPlaces(context);

  expect((await getSettings(context.database)).dataRevision).toBe(0);
});
