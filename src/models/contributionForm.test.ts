import {findDraftError} from './contributionForm';
import {moveCoordinates} from './geometry';

const ADDRESS = {lat: 39.9563, lon: -82.9969};

function buildPin(distanceMeters: number, label = 'East lobby') {
  return {...moveCoordinates(ADDRESS, 'north', distanceMeters), label};
}

it('refuses a new pin that is still at the address marker', () => {
  expect(findDraftError(buildPin(0), ADDRESS, null)).toMatch(/onto the door/);
});

it('refuses a correction that moves the pin imperceptibly', () => {
  expect(findDraftError(buildPin(20.1), ADDRESS, buildPin(20))).toMatch(
    /Move the pin or change the label/,
  );
});

it('accepts a new label for a pin that is at the address marker', () => {
  expect(findDraftError(buildPin(0, 'Dock'), ADDRESS, buildPin(0))).toBeNull();
});
