import fc from 'fast-check';

import {projectCoordinates, unprojectPoint} from './mapProjection';

it('projects the origin to the center of the world', () => {
  expect(projectCoordinates({lat: 0, lon: 0}, 1)).toEqual({x: 256, y: 256});
});

it('unprojects a projected point to its coordinates', () => {
  const coordinatesArbitrary = fc.record({
    lat: fc.double({min: -85, max: 85, noNaN: true}),
    lon: fc.double({min: -179, max: 179, noNaN: true}),
  });

  fc.assert(
    fc.property(coordinatesArbitrary, ({lat, lon}) => {
      expect(unprojectPoint(projectCoordinates({lat, lon}, 18), 18)).toEqual({
        lat: expect.closeTo(lat, 7),
        lon: expect.closeTo(lon, 7),
      });
    }),
  );
});
