import {compact} from 'es-toolkit';

import {MAX_PLACE_NAME_LENGTH, type PlaceAddress} from './savedPlace';

type StreetParts = Pick<PlaceAddress, 'addressLine' | 'unitNumber'>;
type LocalityParts = Pick<PlaceAddress, 'city' | 'postcode'> & {
  stateCode: string;
};

/** "100 E Main St, Suite 4" */
export function formatStreetLine({
  addressLine,
  unitNumber,
}: StreetParts): string {
  return compact([addressLine, unitNumber]).join(', ');
}

/** "Columbus, OH 43215" */
export function formatLocality({
  city,
  stateCode,
  postcode,
}: LocalityParts): string {
  return compact([compact([city, stateCode]).join(', '), postcode]).join(' ');
}

/** "100 E Main St, Suite 4, Columbus, OH 43215" */
export function formatFullAddress(place: StreetParts & LocalityParts): string {
  return `${formatStreetLine(place)}, ${formatLocality(place)}`;
}

/** "100 E Main St, Suite 4, Columbus, OH" */
export function formatShortAddress(place: StreetParts & LocalityParts): string {
  return formatFullAddress({...place, postcode: null});
}

export function getDefaultPlaceName(place: StreetParts): string {
  return Array.from(formatStreetLine(place))
    .slice(0, MAX_PLACE_NAME_LENGTH)
    .join('');
}
