import {findUnambiguousDoor} from './doorSelection';
import {buildSavedPlace} from '../../dev/testing/builders';

function findDoorIndex(savedUnits, typedUnit) {
  const doors = savedUnits.map(unitNumber => buildSavedPlace({unitNumber}));
  return doors.indexOf(findUnambiguousDoor(doors, typedUnit));
}

it.each([
  [[null], null, 0],
  [['Apt 4', 'Apt 9'], 'Apt 9', 1],
  [[null, 'Suite 4'], 'STE. 4', 1],
  [['Apartment 4-B'], '#4b', 0],
])('selects among %j for unit %j', (savedUnits, typedUnit, expectedIndex) => {
  expect(findDoorIndex(savedUnits, typedUnit)).toBe(expectedIndex);
});

it.each([
  [['Apt 4'], 'Apt 9'],
  [['Apt 4'], null],
  [[null], 'Apt 4'],
  [[null, null], null],
  [[null, 'Apt 4'], null],
  [['Apt 4', 'Apt 4'], 'Apt 4'],
  [['Bldg 4'], 'Apt 4'],
  [['Apt 1-23'], 'Apt 12-3'],
])('selects none of %j for unit %j', (savedUnits, typedUnit) => {
  expect(findDoorIndex(savedUnits, typedUnit)).toBe(-1);
});
