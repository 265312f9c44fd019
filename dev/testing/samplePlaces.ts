import dayjs from 'dayjs';
import {kebabCase} from 'es-toolkit';

import {buildPlaceAddress} from './builders';
import type {PlaceSeed} from './seedDatabase';

function buildSamplePlace(
  sampleAddressName: string,
  daysSinceVisit: number,
  overrides: PlaceSeed,
): PlaceSeed {
  const visitedAt = dayjs()
    .subtract(daysSinceVisit, 'day')
    .subtract(1, 'hour')
    .toISOString();
  return {
    ...buildPlaceAddress(sampleAddressName),
    // A stable id makes loading the samples twice idempotent.
    id: `sample-${kebabCase(sampleAddressName)}`,
    lastVisitedAt: visitedAt,
    updatedAt: visitedAt,
    ...overrides,
  };
}

/** Fictional businesses at sample addresses. */
export function buildSamplePlaces(): PlaceSeed[] {
  return [
    buildSamplePlace('Columbus Commons Offices', 0, {
      customName: 'Riverside Medical Supply',
      favorite: true,
      entrance: {label: 'Loading dock'},
      note: 'Use the alley off 3rd. Ring bell twice. Receiving closes at 4, then go to the front desk.',
    }),
    buildSamplePlace('Columbus Main Library', 1, {
      customName: 'Maple Court Apartments',
      entrance: {label: 'Package room', lat: 39.9613, lon: -82.98989},
      note: 'Left of the leasing office.',
    }),
    buildSamplePlace('Columbus City Hall', 3, {
      customName: 'Northgate Dental',
      favorite: true,
      entrance: {label: 'Side door', lat: 39.96264, lon: -83.00283},
      note: 'Closed 12 to 1 for lunch.',
    }),
    buildSamplePlace('Ohio History Center', 9, {
      customName: 'Groves Road Depot',
    }),
    buildSamplePlace('Old Worthington Library', 21, {
      customName: 'St. Anne School',
      entrance: {label: 'Kitchen door'},
      note: 'Buses block the lane at 3.',
    }),
  ];
}
