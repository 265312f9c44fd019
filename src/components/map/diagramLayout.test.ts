import {moveCoordinates} from '@/models/geometry';

import {calculateDiagramLayout} from './diagramLayout';

const ADDRESS = {lat: 40, lon: -83};
const VIEWPORT = {
  width: 400,
  height: 400,
  padding: {top: 100, bottom: 100, left: 100, right: 100},
};

it.each([
  ['north', 200, 100],
  ['east', 300, 200],
  ['southwest', 100, 300],
] as const)('draws a pin to the %s at %d, %d', (direction, x, y) => {
  const {pinPoint} = calculateDiagramLayout(
    ADDRESS,
    moveCoordinates(ADDRESS, direction, 100),
    VIEWPORT,
  );

  expect(pinPoint).toEqual({x: expect.closeTo(x, 1), y: expect.closeTo(y, 1)});
});

it('puts the address label above the marker when the pin is below it', () => {
  const layout = calculateDiagramLayout(
    ADDRESS,
    moveCoordinates(ADDRESS, 'south', 100),
    VIEWPORT,
  );

  expect(layout.addressLabelPoint.y).toBeLessThan(layout.addressPoint.y);
});

it.each(['east', 'west'] as const)(
  'puts the distance label left of both markers for a pin 3 m to the %s',
  direction => {
    const {addressPoint, pinPoint, distanceLabelPoint} = calculateDiagramLayout(
      ADDRESS,
      moveCoordinates(ADDRESS, direction, 3),
      VIEWPORT,
    );

    expect(distanceLabelPoint?.x).toBeLessThan(
      Math.min(addressPoint.x, pinPoint.x),
    );
  },
);

it('omits the distance label for a pin on the address marker', () => {
  expect(
    calculateDiagramLayout(ADDRESS, ADDRESS, VIEWPORT).distanceLabelPoint,
  ).toBeNull();
});
