import {Hono} from 'hono';

import {serveHonoApp} from '../serveHttp';
import {matchAddresses, type SampleAddress} from './matchAddresses';

const MAX_ADDRESS_LENGTH = 100;
const STREET_PATTERN =
  /^(?:(?<preDirection>[NS][EW]?|[EW]) )?(?<streetName>.+?)(?: (?<suffixType>AVE|BLVD|CIR|DR|RD|SQ|ST|TRL|WAY))?(?: (?<suffixDirection>[NS][EW]?|[EW]))?$/;

function serializeMatch(address: SampleAddress): object {
  const {houseNumber, stateCode, postcode, lat, lon} = address;
  const street = address.street.toUpperCase();
  const city = address.city.toUpperCase();
  const {
    preDirection = '',
    streetName = street,
    suffixType = '',
    suffixDirection = '',
  } = STREET_PATTERN.exec(street)?.groups ?? {};
  return {
    // Derived from the coordinates so that editing addresses.json keeps the other ids stable.
    tigerLine: {side: 'L', tigerLineId: `${lat}${lon}`.replace(/\D/g, '')},
    coordinates: {x: lon, y: lat},
    addressComponents: {
      fromAddress: houseNumber,
      toAddress: houseNumber,
      preQualifier: '',
      preDirection,
      preType: '',
      streetName,
      suffixType,
      suffixDirection,
      suffixQualifier: '',
      city,
      state: stateCode,
      zip: postcode,
    },
    matchedAddress: `${houseNumber} ${street}, ${city}, ${stateCode}, ${postcode}`,
  };
}

const app = new Hono().get('/geocoder/locations/onelineaddress', context => {
  const {address, benchmark} = context.req.query();
  if (!benchmark) {
    return context.json(
      {errors: ['Benchmark must be specified'], status: '400'},
      400,
    );
  }
  if (!address || address.length > MAX_ADDRESS_LENGTH) {
    const message = `Address cannot be empty and cannot exceed ${MAX_ADDRESS_LENGTH} characters`;
    return context.json({errors: [message], status: '400'}, 400);
  }
  return context.json({
    result: {
      input: {address: {address}, benchmark: {benchmarkName: benchmark}},
      addressMatches: matchAddresses(address).map(serializeMatch),
    },
  });
});

/** Serves addresses.json in the Census Geocoder's wire format. `port` 0 selects a free port. */
export async function startFakeGeocoder(
  port: number,
): Promise<{url: string; close(): Promise<void>}> {
  const {url, close} = await serveHonoApp(app, port);
  return {url: `${url}/geocoder`, close};
}
