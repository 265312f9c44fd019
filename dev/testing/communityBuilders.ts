import {round} from 'es-toolkit';

import type {components} from '@/api/generated/schema';
import type {CommunityPinCache} from '@/models/communityPin';
import type {Contribution} from '@/models/contribution';

import {buildPlaceAddress} from './builders';
import type {DatabaseSeed, PlaceSeed} from './seedDatabase';

type ServerPin = components['schemas']['CommunityPin'];
// A mapped type, unlike an interface, is assignable to a seed's row type.
type Row<Model> = {[Column in keyof Model]: Model[Column]};

const {providerRef, addressLat, addressLon} = buildPlaceAddress();

/** The key of the builders' default address. */
export const PLACE_KEY = providerRef!;

export function buildServerPin(overrides: Partial<ServerPin> = {}): ServerPin {
  return {
    id: 'pin-1',
    placeKey: PLACE_KEY,
    lat: round(addressLat + 0.0001, 5),
    lon: round(addressLon + 0.0005, 5),
    label: 'East lobby',
    confirmations: 7,
    updatedAt: '2026-01-02T15:00:00.000Z',
    ...overrides,
  };
}

export function buildCachedPin(
  overrides: Partial<CommunityPinCache> = {},
): Row<CommunityPinCache> {
  const {id, placeKey, lat, lon, label, confirmations} = buildServerPin();
  return {
    communityPinId: id,
    placeKey,
    lat,
    lon,
    label,
    confirmations,
    // Local time, so that it is displayed the same in every time zone.
    cachedAt: new Date(2026, 0, 6, 14, 15).toISOString(),
    ...overrides,
  };
}

/** By default, the test account's queued correction of the default pin. */
export function buildContribution(
  overrides: Partial<Contribution> = {},
): Row<Contribution> {
  return {
    id: 'contribution-1',
    uid: 'test-uid',
    kind: 'correction',
    placeKey: PLACE_KEY,
    addressText: '100 E Main St, Columbus, OH',
    targetPinId: 'pin-1',
    lat: round(addressLat + 0.0003, 5),
    lon: round(addressLon + 0.0002, 5),
    label: 'Dock on the alley',
    state: 'pending_local',
    createdAt: '2026-01-07T15:00:00.000Z',
    error: null,
    errorCode: null,
    attemptCount: 0,
    nextAttemptAt: null,
    ...overrides,
  };
}

export function buildConflictingContribution(
  overrides: Partial<Contribution> = {},
): Row<Contribution> {
  return buildContribution({
    state: 'rejected',
    targetPinId: 'replaced-pin',
    error: 'The pin has changed since you last saw it.',
    errorCode: 'stale_target_pin',
    ...overrides,
  });
}

/** Seeds `place` so that the Search tab lists it among the recent places. */
export function buildRecentPlaceSeed(place: PlaceSeed = {}): DatabaseSeed {
  return {
    settings: {selectedState: 'OH'},
    places: [{lastVisitedAt: '2026-01-07T15:00:00.000Z', ...place}],
  };
}
