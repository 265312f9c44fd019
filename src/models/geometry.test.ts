import {
  calculateDistanceMeters,
  formatDistance,
  formatOffsetFromAddress,
  isFarFromAddress,
  moveCoordinates,
} from './geometry';

const ADDRESS = {lat: 40, lon: -83};

it('measures a thousandth of a degree of latitude as 111 m', () => {
  expect(calculateDistanceMeters(ADDRESS, {lat: 40.001, lon: -83})).toBeCloseTo(
    111,
    0,
  );
});

it.each([
  [499.9, false],
  [500, false],
  [500.1, true],
])('isFarFromAddress at %d m is %s', (distanceMeters, expected) => {
  const entrance = moveCoordinates(ADDRESS, 'east', distanceMeters);

  expect(isFarFromAddress(entrance, ADDRESS)).toBe(expected);
});

it('keeps the longitude in range across the antimeridian', () => {
  expect(
    moveCoordinates({lat: 52, lon: 179.99999}, 'east', 10).lon,
  ).toBeCloseTo(-180, 3);
});

it.each([
  [0, '0 ft'],
  [5, '16 ft'],
  [29, '95 ft'],
  [43, '140 ft'],
  [303, '995 ft'],
  [304.5, '0.2 mi'],
  [1609.344, '1 mi'],
  [16_080, '10 mi'],
  [2_060_000, '1,280 mi'],
])('formats %d m as %s', (distanceMeters, expected) => {
  expect(formatDistance(distanceMeters)).toBe(expected);
});

it.each([
  [40, -83, 'At the address marker'],
  [40.0003, -83, '110 ft north of the address'],
  [40.0003, -83.00001, '110 ft north of the address'],
  [40.0003, -82.9997, '140 ft northeast of the address'],
  [40, -82.9997, '84 ft east of the address'],
  [39.9997, -82.9997, '140 ft southeast of the address'],
  [39.9997, -83, '110 ft south of the address'],
  [39.9997, -83.0003, '140 ft southwest of the address'],
  [40, -83.0003, '84 ft west of the address'],
  [40.0003, -83.0003, '140 ft northwest of the address'],
])('describes %d, %d as "%s"', (lat, lon, expected) => {
  expect(formatOffsetFromAddress({lat, lon}, ADDRESS)).toBe(expected);
});
