import {createMapAppUrl, listMapApps} from './mapApps';

it.each([
  ['ios', ['google', 'apple', 'waze']],
  ['android', ['google', 'waze']],
])('lists the map apps of %s', (operatingSystem, expected) => {
  expect(listMapApps(operatingSystem)).toEqual(expected);
});

it.each([
  [
    'google',
    'https://www.google.com/maps/search/?api=1&query=39.956510%2C-82.996170',
  ],
  ['apple', 'https://maps.apple.com/?q=39.956510%2C-82.996170'],
  ['waze', 'https://waze.com/ul?navigate=yes&ll=39.956510%2C-82.996170'],
] as const)('passes only coordinates to %s', (mapApp, expected) => {
  const entrance = {lat: 39.95651, lon: -82.99617, label: 'Loading dock'};

  expect(createMapAppUrl(mapApp, entrance)).toBe(expected);
});
