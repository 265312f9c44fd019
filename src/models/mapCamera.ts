import {clamp} from 'es-toolkit';

import type {MapCamera} from '@/platform/map';

import type {Coordinates} from './coordinates';
import {projectCoordinates, unprojectPoint, type Point} from './mapProjection';

/** Shows one building and the streets around it. */
export const BUILDING_ZOOM = 18;
/** Below this zoom, a pin covers more than a city block. */
export const MIN_POSITIONING_ZOOM = 15;
const MIN_FRAME_SIZE_DP = 32;
// The smallest phone shows this much map on each side of the center.
const VISIBLE_RADIUS_DP = 120;

export interface Size {
  width: number;
  height: number;
}

export interface Viewport extends Size {
  /** The edges, in dp, that framed coordinates stay out of. */
  padding: {top: number; bottom: number; left: number; right: number};
}

/** The position of `coordinates` relative to the center of the view. */
export function projectToOffset(
  coordinates: Coordinates,
  {center, zoom}: MapCamera,
): Point {
  const point = projectCoordinates(coordinates, zoom);
  const centerPoint = projectCoordinates(center, zoom);
  return {x: point.x - centerPoint.x, y: point.y - centerPoint.y};
}

/** The inverse of `projectToOffset`. */
export function unprojectOffset(
  offset: Point,
  {center, zoom}: MapCamera,
): Coordinates {
  const {x, y} = projectCoordinates(center, zoom);
  return unprojectPoint({x: x + offset.x, y: y + offset.y}, zoom);
}

/** The closest camera, up to `maxZoom`, that shows both positions inside the padding. */
export function fitCamera(
  [start, end]: readonly [Coordinates, Coordinates],
  {width, height, padding}: Viewport,
  maxZoom: number,
): MapCamera {
  const span = projectToOffset(end, {center: start, zoom: 0});
  const frameWidth = Math.max(
    width - padding.left - padding.right,
    MIN_FRAME_SIZE_DP,
  );
  const frameHeight = Math.max(
    height - padding.top - padding.bottom,
    MIN_FRAME_SIZE_DP,
  );
  const scale = Math.min(
    frameWidth / Math.abs(span.x),
    frameHeight / Math.abs(span.y),
    2 ** maxZoom,
  );
  const zoom = Math.log2(scale);
  const centerOffset = {
    x: (span.x * scale + padding.right - padding.left) / 2,
    y: (span.y * scale + padding.bottom - padding.top) / 2,
  };
  return {center: unprojectOffset(centerOffset, {center: start, zoom}), zoom};
}

/** The zoom that keeps `target` in view around `center`, as far as positioning a pin allows. */
export function calculateZoomToInclude(
  center: Coordinates,
  target: Coordinates,
): number {
  const {x, y} = projectToOffset(target, {center, zoom: 0});
  const zoom = Math.log2(
    VISIBLE_RADIUS_DP / Math.max(Math.abs(x), Math.abs(y)),
  );
  return clamp(zoom, MIN_POSITIONING_ZOOM, BUILDING_ZOOM);
}
