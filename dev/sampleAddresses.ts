import addresses from './fake-geocoder/addresses.json';
import type {SampleAddress} from './fake-geocoder/matchAddresses';
import {pins} from './server/seed.json';

/** The state of the sample places and the seeded pins. */
export const SAMPLE_STATE_CODE = 'OH';

const LISTED_ADDRESS_COUNT = 5;

/** The server's canonical form of each word that it changes in a sample street. */
const CANONICAL_WORDS: Record<string, string> = {
  AVE: 'AVENUE',
  BLVD: 'BOULEVARD',
  CIR: 'CIRCLE',
  DR: 'DRIVE',
  E: 'EAST',
  N: 'NORTH',
  NE: 'NORTHEAST',
  NW: 'NORTHWEST',
  RD: 'ROAD',
  S: 'SOUTH',
  SE: 'SOUTHEAST',
  SQ: 'SQUARE',
  ST: 'STREET',
  SW: 'SOUTHWEST',
  TRL: 'TRAIL',
  W: 'WEST',
};

/** The addresses that the terminal and the panel suggest. */
export function listSampleAddresses(stateCode: string): SampleAddress[] {
  return addresses
    .filter(address => address.stateCode === stateCode)
    .slice(0, LISTED_ADDRESS_COUNT);
}

export function getSampleAddress(name: string): SampleAddress {
  const address = addresses.find(candidate => candidate.name === name);
  if (!address) {
    throw new Error(`Unknown sample address name: ${name}`);
  }
  return address;
}

export function hasSeededPin({name}: SampleAddress): boolean {
  return pins.some(pin => pin.addressName === name);
}

export function formatSearchQuery(address: SampleAddress): string {
  return `${formatAddressLine(address)} ${address.city}`;
}

export function formatAddressLine({
  houseNumber,
  street,
}: SampleAddress): string {
  return `${houseNumber} ${street}`;
}

/** The identifier that the server builds for a sample address. */
export function formatProviderRef({
  stateCode,
  postcode,
  houseNumber,
  street,
}: SampleAddress): string {
  const words = street.toUpperCase().split(/\W+/);
  const streetKey = words.map(word => CANONICAL_WORDS[word] ?? word).join('');
  return [stateCode, postcode, houseNumber, streetKey].join(':');
}
