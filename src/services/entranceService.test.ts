import {findPersonalEntrance} from '@/database/personalEntranceRepository';
import {countActivePlaces} from '@/database/savedPlaceRepository';

import {removeEntrance, saveEntrance} from './entranceService';
import {getPlaceDetails} from './placeService';
import {buildPlaceAddress} from '../../dev/testing/builders';
import {createTestContext} from '../../dev/testing/createTestContext';

const address = buildPlaceAddress();
const input = {
  address,
  coordinates: {lat: 39.9565, lon: -82.9961},
  label: 'Side door',
};

describe('saveEntrance', () => {
  it('saves an unsaved place with its entrance', async () => {
    const {context} = await createTestContext();

    await saveEntrance(context, {
      ...input,
      address: {...address, unitNumber: 'Suite 4'},
    });

    expect(await getPlaceDetails(context, address.id)).toMatchObject({
      place: {customName: '100 E Main St, Suite 4'},
      entrance: {...input.coordinates, label: 'Side door'},
    });
  });

  it('saves no place when the entrance cannot be written', async () => {
    const {context, fakes} = await createTestContext();
    fakes.sql.failingStatementPattern = /INSERT INTO personalEntrances/;

    await expect(saveEntrance(context, input)).rejects.toThrow();

    expect(await countActivePlaces(context.database)).toBe(0);
  });

  it('creates one place for two concurrent saves', async () => {
    const {context} = await createTestContext();

    await Promise.all([
      saveEntrance(context, input),
      saveEntrance(context, input),
    ]);

    expect(await countActivePlaces(context.database)).toBe(1);
  });

  it('leaves a saved place and its note unchanged', async () => {
    const {context} = await createTestContext({
      places: [{...address, note: 'Ring twice'}],
    });
    const {place, note} = (await getPlaceDetails(context, address.id))!;

    await saveEntrance(context, input);

    expect(await getPlaceDetails(context, address.id)).toMatchObject({
      place,
      note,
    });
  });

  it('stores an empty label as null', async () => {
    const {context} = await createTestContext();

    await saveEntrance(context, {...input, label: ''});

    expect(
      await findPersonalEntrance(context.database, address.id),
    ).toMatchObject({label: null});
  });

  it('keeps updatedAt when the pin and label are unchanged', async () => {
    const updatedAt = '2026-02-01T00:00:00.000Z';
    const entrance = {...input.coordinates, label: input.label, updatedAt};
    const {context} = await createTestContext({
      places: [{...address, entrance}],
    });

    await saveEntrance(context, input);

    expect(
      await findPersonalEntrance(context.database, address.id),
    ).toMatchObject({updatedAt});
  });

  it('advances updatedAt when the stored one is in the future', async () => {
    const {context} = await createTestContext({
      places: [{...address, entrance: {updatedAt: '2099-01-01T00:00:00.000Z'}}],
    });

    await saveEntrance(context, input);

    expect(
      await findPersonalEntrance(context.database, address.id),
    ).toMatchObject({updatedAt: '2099-01-01T00:00:00.001Z'});
  });

  it.each([
    {coordinates: {lat: 90.1, lon: 0}},
    {coordinates: {lat: 0, lon: -180.1}},
    {coordinates: {lat: NaN, lon: 0}},
    {label: 'x'.repeat(61)},
  ])('refuses %j', async invalidFields => {
    const {context} = await createTestContext();

    await expect(
      saveEntrance(context, {...input, ...invalidFields}),
    ).rejects.toThrow();
  });
});

describe('removeEntrance', () => {
  it('keeps a record without coordinates, so that an older backup cannot restore the pin', async () => {
    const {context} = await createTestContext({
      places: [{...address, entrance: {updatedAt: '2099-01-01T00:00:00.000Z'}}],
    });

    await removeEntrance(context, address.id);

    expect(await findPersonalEntrance(context.database, address.id)).toEqual({
      placeId: address.id,
      lat: null,
      lon: null,
      label: null,
      updatedAt: '2099-01-01T00:00:00.001Z',
    });
  });

  it('writes no record for a place without an entrance', async () => {
    const {context} = await createTestContext({places: [address]});

    await removeEntrance(context, address.id);

    expect(await findPersonalEntrance(context.database, address.id)).toBeNull();
  });
});
