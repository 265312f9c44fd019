import type {Coordinates} from '@/models/coordinates';
import {
  projectCoordinates,
  unprojectPoint,
  type Point,
} from '@/models/mapProjection';
import type {MapCamera} from '@/platform/map';

const METERS_PER_DEGREE_OF_LATITUDE = 111_320;

/** The position of `coordinates` relative to the center of the view. */
export function projectToOffset(
  coordinates: Coordinates,
  {center, zoom}: MapCamera,
): Point {
  const point = projectCoordinates(coordinates, zoom);
  const centerPoint = projectCoordinates(center, zoom);
  return {x: point.x - centerPoint.x, y: point.y - centerPoint.y};
}

export function unprojectOffset(
  offset: Point,
  {center, zoom}: MapCamera,
): Coordinates {
  const {x, y} = projectCoordinates(center, zoom);
  return unprojectPoint({x: x + offset.x, y: y + offset.y}, zoom);
}

export function calculateDpPerMeter(camera: MapCamera): number {
  const {lat, lon} = camera.center;
  return projectToOffset(
    {lat: lat - 1 / METERS_PER_DEGREE_OF_LATITUDE, lon},
    camera,
  ).y;
}
