import {
  formatFullAddress,
  formatLocality,
  formatStreetLine,
} from './addressFormats';
import type {PlaceAddress} from './savedPlace';

/** The address below a place's name, without the street if that is the name. */
export function formatPlaceSubtitle(
  address: PlaceAddress,
  name: string,
): string {
  return name === formatStreetLine(address)
    ? formatLocality(address)
    : formatFullAddress(address);
}
