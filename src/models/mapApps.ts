import type {Coordinates} from './coordinates';
import type {MapApp} from './settings';

export const MAP_APP_NAMES: Record<MapApp, string> = {
  google: 'Google Maps',
  apple: 'Apple Maps',
  waze: 'Waze',
};

// HTTPS links open the app if it is installed, and its website otherwise.
const MAP_APP_URL_PREFIXES: Record<MapApp, string> = {
  google: 'https://www.google.com/maps/search/?api=1&query=',
  apple: 'https://maps.apple.com/?q=',
  waze: 'https://waze.com/ul?navigate=yes&ll=',
};

export function listMapApps(operatingSystem: string): MapApp[] {
  return operatingSystem === 'ios'
    ? ['google', 'apple', 'waze']
    : ['google', 'waze'];
}

/** The URL holds coordinates only: a name is private, and an app may search for it instead. */
export function createMapAppUrl(
  mapApp: MapApp,
  {lat, lon}: Coordinates,
): string {
  return (
    MAP_APP_URL_PREFIXES[mapApp] +
    encodeURIComponent(`${lat.toFixed(6)},${lon.toFixed(6)}`)
  );
}
