import {filterStates} from './stateFilter';

it('lists the 50 states and DC without a filter', () => {
  expect(filterStates('')).toHaveLength(51);
});

it.each([
  ['tx', ['TX']],
  [' OHIO ', ['OH']],
  ['D.C.', ['DC']],
  ['Washington, D.C.', ['DC']],
  ['washington', ['WA']],
  ['virg', ['VA', 'WV']],
  ['n dak', ['ND']],
  ['AR', ['AR', 'AZ']],
  ['Ontario', []],
])('filters by %j', (filterText, expected) => {
  expect(filterStates(filterText)).toEqual(expected);
});
