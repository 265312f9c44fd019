import {z} from 'zod';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export interface Coordinates {
  lat: number;
  lon: number;
}

/** Five decimal digits resolve about one meter. */
export function formatCoordinates({lat, lon}: Coordinates): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
