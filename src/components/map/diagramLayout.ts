import type {Coordinates} from '@/models/coordinates';
import {fitCamera, projectToOffset, type Viewport} from '@/models/mapCamera';
import type {Point} from '@/models/mapProjection';

// At this zoom, one press of a step button moves the pin by about 27 dp.
const MAX_DIAGRAM_ZOOM = 20;
const ADDRESS_LABEL_OFFSET_DP = 34;
const DISTANCE_LABEL_OFFSET_DP = {x: 48, y: 20};
const MIN_LABELED_LENGTH_DP = 8;
const SHORT_LINE_LENGTH_DP = 56;

interface DiagramLayout {
  addressPoint: Point;
  pinPoint: Point;
  addressLabelPoint: Point;
  /** Null where the pin is on the address marker. */
  distanceLabelPoint: Point | null;
}

/** Beside the line's midpoint, on its lower side, because the pin extends upward. */
function calculateDistanceLabelPoint(start: Point, end: Point): Point | null {
  const span = {x: end.x - start.x, y: end.y - start.y};
  const length = Math.hypot(span.x, span.y);
  if (length < MIN_LABELED_LENGTH_DP) {
    return null;
  }
  if (length < SHORT_LINE_LENGTH_DP) {
    // The markers would cover that position, so the label is to the left of both.
    return {
      x: Math.min(start.x, end.x) - DISTANCE_LABEL_OFFSET_DP.x,
      y: start.y + span.y / 2,
    };
  }
  const normalScale = (span.x < 0 ? -1 : 1) / length;
  return {
    x: start.x + span.x / 2 - span.y * normalScale * DISTANCE_LABEL_OFFSET_DP.x,
    y: start.y + span.y / 2 + span.x * normalScale * DISTANCE_LABEL_OFFSET_DP.y,
  };
}

/** Positions the diagram's parts, in dp from the top left corner of `viewport`. */
export function calculateDiagramLayout(
  address: Coordinates,
  pin: Coordinates,
  viewport: Viewport,
): DiagramLayout {
  const camera = fitCamera([address, pin], viewport, MAX_DIAGRAM_ZOOM);

  function projectToViewport(coordinates: Coordinates): Point {
    const {x, y} = projectToOffset(coordinates, camera);
    return {x: x + viewport.width / 2, y: y + viewport.height / 2};
  }

  const addressPoint = projectToViewport(address);
  const pinPoint = projectToViewport(pin);
  const isPinBelowLabel = pinPoint.y > addressPoint.y + ADDRESS_LABEL_OFFSET_DP;
  return {
    addressPoint,
    pinPoint,
    addressLabelPoint: {
      x: addressPoint.x,
      y: addressPoint.y + (isPinBelowLabel ? -1 : 1) * ADDRESS_LABEL_OFFSET_DP,
    },
    distanceLabelPoint: calculateDistanceLabelPoint(addressPoint, pinPoint),
  };
}
