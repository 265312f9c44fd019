import fc from 'fast-check';

import {moveCoordinates} from './geometry';
import {
  BUILDING_ZOOM,
  calculateZoomToInclude,
  fitCamera,
  MIN_POSITIONING_ZOOM,
  projectToOffset,
  unprojectOffset,
} from './mapCamera';

const ADDRESS = {lat: 40, lon: -83};
const VIEWPORT = {
  width: 400,
  height: 360,
  padding: {top: 160, bottom: 60, left: 80, right: 120},
};

it('converts an offset to coordinates and back', () => {
  const camera = {center: ADDRESS, zoom: 18};

  const offset = projectToOffset(
    unprojectOffset({x: 40, y: -25}, camera),
    camera,
  );

  expect(offset).toEqual({x: expect.closeTo(40), y: expect.closeTo(-25)});
});

describe('fitCamera', () => {
  it('centers a single position between the paddings, at maxZoom', () => {
    const camera = fitCamera([ADDRESS, ADDRESS], VIEWPORT, 18);

    expect(camera.zoom).toBe(18);
    expect(projectToOffset(ADDRESS, camera)).toEqual({
      x: expect.closeTo(-20),
      y: expect.closeTo(50),
    });
  });

  it('keeps any two positions inside the padding', () => {
    const deltaDegrees = fc
      .integer({min: -30_000, max: 30_000})
      .map(value => value / 1e6);
    fc.assert(
      fc.property(deltaDegrees, deltaDegrees, (latDelta, lonDelta) => {
        const pin = {lat: ADDRESS.lat + latDelta, lon: ADDRESS.lon + lonDelta};
        const camera = fitCamera([ADDRESS, pin], VIEWPORT, 18);

        for (const coordinates of [ADDRESS, pin]) {
          const {x, y} = projectToOffset(coordinates, camera);
          expect(x).toBeGreaterThan(-120.01);
          expect(x).toBeLessThan(80.01);
          expect(y).toBeGreaterThan(-20.01);
          expect(y).toBeLessThan(120.01);
        }
      }),
    );
  });

  it('gives a finite zoom when the padding exceeds the view', () => {
    const pin = moveCoordinates(ADDRESS, 'north', 40);

    expect(
      fitCamera([ADDRESS, pin], {...VIEWPORT, height: 0}, 18).zoom,
    ).toBeGreaterThan(0);
  });
});

describe('calculateZoomToInclude', () => {
  it.each([
    [0, BUILDING_ZOOM],
    [30, BUILDING_ZOOM],
    [5000, MIN_POSITIONING_ZOOM],
  ])('for a target %d m away is %d', (distanceMeters, expected) => {
    expect(
      calculateZoomToInclude(
        ADDRESS,
        moveCoordinates(ADDRESS, 'west', distanceMeters),
      ),
    ).toBe(expected);
  });

  it('zooms out to keep a target 200 m away in view', () => {
    const target = moveCoordinates(ADDRESS, 'east', 200);

    const zoom = calculateZoomToInclude(ADDRESS, target);

    expect(projectToOffset(target, {center: ADDRESS, zoom}).x).toBeCloseTo(120);
  });
});
