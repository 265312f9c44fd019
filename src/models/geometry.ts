import {
  computeDestinationPoint,
  convertDistance,
  getDistance,
  getGreatCircleBearing,
} from 'geolib';

import type {Coordinates} from './coordinates';
import {formatNumber} from './text';

const FAR_ENTRANCE_THRESHOLD_METERS = 500;
// The native map rounds its camera, so a position read back differs slightly.
const SAME_POSITION_TOLERANCE_METERS = 0.25;
const DISTANCE_PRECISION_METERS = 0.01;
const MAX_DISPLAYED_FEET = 1000;

/** Clockwise from north, in equal sectors. */
const COMPASS_DIRECTIONS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
] as const;
const SECTOR_DEGREES = 360 / COMPASS_DIRECTIONS.length;

export type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

export function calculateDistanceMeters(
  start: Coordinates,
  end: Coordinates,
): number {
  return getDistance(start, end, DISTANCE_PRECISION_METERS);
}

export function isSamePosition(
  first: Coordinates,
  second: Coordinates,
): boolean {
  return (
    calculateDistanceMeters(first, second) <= SAME_POSITION_TOLERANCE_METERS
  );
}

export function isFarFromAddress(
  entrance: Coordinates,
  address: Coordinates,
): boolean {
  return (
    calculateDistanceMeters(entrance, address) > FAR_ENTRANCE_THRESHOLD_METERS
  );
}

export function moveCoordinates(
  start: Coordinates,
  direction: CompassDirection,
  distanceMeters: number,
): Coordinates {
  const bearingDegrees = COMPASS_DIRECTIONS.indexOf(direction) * SECTOR_DEGREES;
  const {latitude, longitude} = computeDestinationPoint(
    start,
    distanceMeters,
    bearingDegrees,
  );
  return {lat: latitude, lon: longitude};
}

/** "16 ft", "140 ft", "0.4 mi" or "1,280 mi": coarser as the distance grows. */
export function formatDistance(distanceMeters: number): string {
  const feet = convertDistance(distanceMeters, 'ft');
  const roundedFeet = feet < 100 ? Math.round(feet) : Math.round(feet / 5) * 5;
  if (roundedFeet < MAX_DISPLAYED_FEET) {
    return `${roundedFeet} ft`;
  }
  const miles = convertDistance(distanceMeters, 'mi');
  return `${formatNumber(Number(miles.toFixed(miles < 10 ? 1 : 0)))} mi`;
}

/** "140 ft northeast of the address" */
export function formatOffsetFromAddress(
  entrance: Coordinates,
  address: Coordinates,
): string {
  if (isSamePosition(entrance, address)) {
    return 'At the address marker';
  }
  const sectorIndex = Math.round(
    getGreatCircleBearing(address, entrance) / SECTOR_DEGREES,
  );
  const direction = COMPASS_DIRECTIONS[sectorIndex % COMPASS_DIRECTIONS.length];
  const distance = formatDistance(calculateDistanceMeters(address, entrance));
  return `${distance} ${direction} of the address`;
}
