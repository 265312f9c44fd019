/** @jest-environment node */
import addresses from './addresses.json';
import {startFakeGeocoder} from './server';

let geocoder: Awaited<ReturnType<typeof startFakeGeocoder>>;

beforeAll(async () => {
  geocoder = await startFakeGeocoder(0);
});

afterAll(() => geocoder.close());

function requestAddress(address: string) {
  return fetch(
    `${geocoder.url}/locations/onelineaddress?benchmark=4&address=${encodeURIComponent(address)}`,
  );
}

async function fetchMatchedAddresses(address: string) {
  const response = await requestAddress(address);
  const {result} = (await response.json()) as {
    result: {addressMatches: {matchedAddress: string}[]};
  };
  return result.addressMatches.map(match => match.matchedAddress);
}

it.each([
  '100 Joe Nuxhall Way, Cincinnati, OH 45202',
  '100 joe nuxhall cincinnati oh',
  '100 Joe Nuxhall Way, OH',
])('returns an upper-case match for %s', async address => {
  expect(await fetchMatchedAddresses(address)).toEqual([
    '100 JOE NUXHALL WAY, CINCINNATI, OH, 45202',
  ]);
});

it.each(['100 Joe Nux, OH', '100 Joe Nuxhall Way, Cincin, OH'])(
  'does not match the prefix in %s',
  async address => {
    expect(await fetchMatchedAddresses(address)).toEqual([]);
  },
);

it('returns matches from another state when the city matches', async () => {
  expect(await fetchMatchedAddresses('100 Main St, Houston, OH')).toEqual([
    '100 MAIN ST, HOUSTON, TX, 77002',
  ]);
});

it('returns at most 50 matches', async () => {
  expect(await fetchMatchedAddresses('200 Church St, OH')).toHaveLength(50);
});

it('rejects an address over 100 characters', async () => {
  const response = await requestAddress('1'.repeat(101));

  expect(response.status).toBe(400);
});

it('has a sample address in every state and DC', () => {
  expect(new Set(addresses.map(address => address.stateCode)).size).toBe(51);
});
