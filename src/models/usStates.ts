import {z} from 'zod';

import type {Coordinates} from './coordinates';

/** The 50 states and DC, ordered by name. */
export const US_STATES = {
  AL: {name: 'Alabama', center: {lat: 32.8, lon: -86.8}},
  AK: {name: 'Alaska', center: {lat: 64.1, lon: -152.3}},
  AZ: {name: 'Arizona', center: {lat: 34.3, lon: -111.7}},
  AR: {name: 'Arkansas', center: {lat: 34.9, lon: -92.4}},
  CA: {name: 'California', center: {lat: 37.2, lon: -119.5}},
  CO: {name: 'Colorado', center: {lat: 39, lon: -105.5}},
  CT: {name: 'Connecticut', center: {lat: 41.6, lon: -72.7}},
  DE: {name: 'Delaware', center: {lat: 39, lon: -75.5}},
  DC: {name: 'District of Columbia', center: {lat: 38.9, lon: -77.02}},
  FL: {name: 'Florida', center: {lat: 28.6, lon: -81.8}},
  GA: {name: 'Georgia', center: {lat: 32.6, lon: -83.4}},
  HI: {name: 'Hawaii', center: {lat: 20.8, lon: -156.3}},
  ID: {name: 'Idaho', center: {lat: 44.4, lon: -114.6}},
  IL: {name: 'Illinois', center: {lat: 40, lon: -89.2}},
  IN: {name: 'Indiana', center: {lat: 39.9, lon: -86.3}},
  IA: {name: 'Iowa', center: {lat: 42.1, lon: -93.5}},
  KS: {name: 'Kansas', center: {lat: 38.5, lon: -98.4}},
  KY: {name: 'Kentucky', center: {lat: 37.5, lon: -85.3}},
  LA: {name: 'Louisiana', center: {lat: 31.1, lon: -92}},
  ME: {name: 'Maine', center: {lat: 45.4, lon: -69.2}},
  MD: {name: 'Maryland', center: {lat: 39.1, lon: -76.8}},
  MA: {name: 'Massachusetts', center: {lat: 42.3, lon: -71.8}},
  MI: {name: 'Michigan', center: {lat: 44.3, lon: -85.4}},
  MN: {name: 'Minnesota', center: {lat: 46.3, lon: -94.3}},
  MS: {name: 'Mississippi', center: {lat: 32.7, lon: -89.7}},
  MO: {name: 'Missouri', center: {lat: 38.4, lon: -92.5}},
  MT: {name: 'Montana', center: {lat: 47.1, lon: -109.6}},
  NE: {name: 'Nebraska', center: {lat: 41.5, lon: -99.8}},
  NV: {name: 'Nevada', center: {lat: 39.3, lon: -116.6}},
  NH: {name: 'New Hampshire', center: {lat: 43.7, lon: -71.6}},
  NJ: {name: 'New Jersey', center: {lat: 40.2, lon: -74.7}},
  NM: {name: 'New Mexico', center: {lat: 34.4, lon: -106.1}},
  NY: {name: 'New York', center: {lat: 43, lon: -75.5}},
  NC: {name: 'North Carolina', center: {lat: 35.6, lon: -79.4}},
  ND: {name: 'North Dakota', center: {lat: 47.5, lon: -100.5}},
  OH: {name: 'Ohio', center: {lat: 40.3, lon: -82.8}},
  OK: {name: 'Oklahoma', center: {lat: 35.6, lon: -97.5}},
  OR: {name: 'Oregon', center: {lat: 43.9, lon: -120.6}},
  PA: {name: 'Pennsylvania', center: {lat: 40.9, lon: -77.8}},
  RI: {name: 'Rhode Island', center: {lat: 41.7, lon: -71.6}},
  SC: {name: 'South Carolina', center: {lat: 33.9, lon: -80.9}},
  SD: {name: 'South Dakota', center: {lat: 44.4, lon: -100.2}},
  TN: {name: 'Tennessee', center: {lat: 35.9, lon: -86.4}},
  TX: {name: 'Texas', center: {lat: 31.5, lon: -99.3}},
  UT: {name: 'Utah', center: {lat: 39.3, lon: -111.7}},
  VT: {name: 'Vermont', center: {lat: 44.1, lon: -72.7}},
  VA: {name: 'Virginia', center: {lat: 37.5, lon: -78.9}},
  WA: {name: 'Washington', center: {lat: 47.4, lon: -120.4}},
  WV: {name: 'West Virginia', center: {lat: 38.6, lon: -80.6}},
  WI: {name: 'Wisconsin', center: {lat: 44.6, lon: -90}},
  WY: {name: 'Wyoming', center: {lat: 43, lon: -107.6}},
} satisfies Record<string, {name: string; center: Coordinates}>;

export type StateCode = keyof typeof US_STATES;

export const STATE_CODES = Object.keys(US_STATES) as StateCode[];

export const stateCodeSchema = z.enum(STATE_CODES);

export function getStateName(stateCode: StateCode): string {
  return US_STATES[stateCode].name;
}
