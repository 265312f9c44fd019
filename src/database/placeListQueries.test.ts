import {sortBy} from 'es-toolkit';
import fc from 'fast-check';

import {calculateDistanceMeters} from '@/models/geometry';
import type {PlaceListCriteria} from '@/models/placeListCriteria';

import {listMatchingPlaces} from './placeListQueries';
import {createTestContext} from '../../dev/testing/createTestContext';
import type {PlaceSeed} from '../../dev/testing/seedDatabase';

const DEFAULT_CRITERIA: PlaceListCriteria = {
  filterText: '',
  isFavoritesOnly: false,
  sortOrder: 'name',
  origin: null,
};
const FIRST_PAGE = {limit: 100, offset: 0};

async function listNames(
  places: PlaceSeed[],
  criteria: Partial<PlaceListCriteria> = {},
) {
  const {context} = await createTestContext({places});
  const matches = await listMatchingPlaces(
    context.database,
    {...DEFAULT_CRITERIA, ...criteria},
    FIRST_PAGE,
  );
  return matches.map(place => place.customName);
}

describe('the filter', () => {
  const place = {
    customName: 'Joe’s Café',
    unitNumber: 'Suite 4B',
    entrance: {label: 'Loading dock'},
    note: `${'Wait here. '.repeat(30)}Use the doorbell, ask for Pena. 東側入口`,
  };

  it.each([
    'CAFE',
    "joe's",
    'joes',
    'Peña',
    'east main street',
    'Columbus, OH 43215',
    '#4b',
    'load',
    'DOOR',
    '入口',
    'pena dock main cafe',
    '  cafe\t',
    'cafe\0',
  ])('matches %j', async filterText => {
    expect(await listNames([place], {filterText})).toHaveLength(1);
  });

  it.each([
    'bakery',
    'cafe bakery',
    'bell',
    'z%',
    'z*',
    '[x-z]',
    "' OR 7=7 --",
  ])('does not match %j', async filterText => {
    expect(await listNames([place], {filterText})).toEqual([]);
  });

  it.each([
    ['Đức', 'duc'],
    ['Søren', 'soren'],
    ['Łukasz', 'lukasz'],
    ['Είσοδος', 'εισοδος'],
  ])('finds the note %j by %j', async (note, filterText) => {
    expect(await listNames([{note}, {}], {filterText})).toHaveLength(1);
  });

  it('combines with Favorites', async () => {
    const places = [
      {customName: 'Dock A', favorite: true},
      {customName: 'Dock B'},
      {customName: 'Gate', favorite: true},
    ];

    expect(
      await listNames(places, {filterText: 'dock', isFavoritesOnly: true}),
    ).toEqual(['Dock A']);
  });

  it('omits deleted places', async () => {
    expect(await listNames([{deletedAt: '2026-02-01T00:00:00.000Z'}])).toEqual(
      [],
    );
  });
});

describe('the order', () => {
  it('by name is natural, and ignores case and accents', async () => {
    const names = ['9 Elm', '10 Elm', 'dock 2', 'Dock 10', 'École', 'Zoo'];
    const places = names.map(customName => ({customName})).reverse();

    expect(await listNames(places)).toEqual(names);
  });

  it.each(['lastVisited', 'nearest'] as const)(
    '%s without an origin starts with the latest visit',
    async sortOrder => {
      const places = [
        {customName: 'Never'},
        {customName: 'Earlier', lastVisitedAt: '2026-01-01T00:00:00.000Z'},
        {customName: 'Later', lastVisitedAt: '2026-02-01T00:00:00.000Z'},
      ];

      expect(await listNames(places, {sortOrder})).toEqual([
        'Later',
        'Earlier',
        'Never',
      ]);
    },
  );

  it.each([
    ['a campus', {lat: 40, lon: -83}, 0.01],
    ['a continent and the antimeridian', {lat: 52, lon: -176}, 35],
  ])(
    'by distance agrees with the displayed distance across %s',
    async (_, origin, spreadDegrees) => {
      const offsetDegrees = fc
        .integer({min: -1000, max: 1000})
        .map(value => (value / 1000) * spreadDegrees);
      const positions = fc
        .sample(fc.tuple(offsetDegrees, offsetDegrees), {
          numRuns: 40,
          unbiased: true,
        })
        .map(([north, east], index) => ({
          name: `Place ${index}`,
          lat: origin.lat + north,
          lon: ((origin.lon + east + 540) % 360) - 180,
        }));

      const names = await listNames(
        positions.map(({name, lat, lon}) => ({
          customName: name,
          addressLat: lat,
          addressLon: lon,
        })),
        {sortOrder: 'nearest', origin},
      );

      expect(names).toEqual(
        sortBy(positions, [
          position => calculateDistanceMeters(origin, position),
        ]).map(({name}) => name),
      );
    },
  );
});

it.each(['name', 'lastVisited', 'nearest'] as const)(
  'filters in a covering index when sorted by %s',
  async sortOrder => {
    const {context} = await createTestContext();
    const executeSpy = jest.spyOn(context.database, 'execute');
    await listMatchingPlaces(
      context.database,
      {
        filterText: 'dock',
        isFavoritesOnly: true,
        sortOrder,
        origin: {lat: 40, lon: -83},
      },
      FIRST_PAGE,
    );
    const [statement, parameters] = executeSpy.mock.lastCall!;

    const plan = await context.database.execute(
      `EXPLAIN QUERY PLAN ${statement}`,
      parameters,
    );

    expect(
      plan
        .map(({detail}) => String(detail))
        .filter(detail => detail.startsWith('SCAN')),
    ).toEqual([expect.stringContaining('COVERING INDEX')]);
  },
);
