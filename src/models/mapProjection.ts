import type {Coordinates} from './coordinates';

const TILE_SIZE_DP = 256;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** A position in dp. `x` increases eastward and `y` southward. */
export interface Point {
  x: number;
  y: number;
}

/** Projects `coordinates` onto the Web Mercator world at `zoom`. */
export function projectCoordinates(
  {lat, lon}: Coordinates,
  zoom: number,
): Point {
  const worldSizeDp = TILE_SIZE_DP * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return {
    x: (lon / 360 + 0.5) * worldSizeDp,
    y: (0.5 - mercatorY / (2 * Math.PI)) * worldSizeDp,
  };
}

/** The inverse of `projectCoordinates`. */
export function unprojectPoint({x, y}: Point, zoom: number): Coordinates {
  const worldSizeDp = TILE_SIZE_DP * 2 ** zoom;
  const mercatorY = (0.5 - y / worldSizeDp) * 2 * Math.PI;
  const worldFraction = x / worldSizeDp - Math.floor(x / worldSizeDp);
  return {
    lat: Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE,
    lon: (worldFraction - 0.5) * 360,
  };
}
