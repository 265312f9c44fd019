import type {Coordinates} from './coordinates';

const RADIANS_PER_DEGREE = Math.PI / 180;

export interface UnitVector {
  vectorX: number;
  vectorY: number;
  vectorZ: number;
}

/**
 * The position on a unit sphere. A larger dot product means a shorter distance,
 * so SQLite, which is built without trigonometry, can sort by distance.
 */
export function calculateUnitVector({lat, lon}: Coordinates): UnitVector {
  const latRadians = lat * RADIANS_PER_DEGREE;
  const lonRadians = lon * RADIANS_PER_DEGREE;
  return {
    vectorX: Math.cos(latRadians) * Math.cos(lonRadians),
    vectorY: Math.cos(latRadians) * Math.sin(lonRadians),
    vectorZ: Math.sin(latRadians),
  };
}
