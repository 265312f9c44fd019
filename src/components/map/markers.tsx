import {View, type ViewStyle} from 'react-native';

import type {Coordinates} from '@/models/coordinates';
import type {Point} from '@/models/mapProjection';
import type {MapMarker} from '@/platform/map';

import {
  EntrancePin,
  PIN_HEIGHT_PER_WIDTH,
  type EntranceLayer,
} from '../EntrancePin';
import {ADDRESS_MARKER_SIZE, AddressMarker} from './AddressMarker';

const PIN_MARKER_WIDTH = 44;
const FADED_PIN_MARKER_WIDTH = 33;
export const PIN_MARKER_HEIGHT = PIN_MARKER_WIDTH * PIN_HEIGHT_PER_WIDTH;

/** An entrance and the layer that it belongs to. */
export interface LayerPin {
  layer: EntranceLayer;
  coordinates: Coordinates;
}

export function createAddressMarker(coordinates: Coordinates): MapMarker {
  return {
    id: 'address',
    coordinates,
    element: <AddressMarker />,
    size: {width: ADDRESS_MARKER_SIZE, height: ADDRESS_MARKER_SIZE},
    anchor: {x: 0.5, y: 0.5},
  };
}

export function createPinMarker(
  {layer, coordinates}: LayerPin,
  width = PIN_MARKER_WIDTH,
): MapMarker {
  return {
    id: layer,
    coordinates,
    element: <EntrancePin layer={layer} width={width} />,
    size: {width, height: width * PIN_HEIGHT_PER_WIDTH},
    anchor: {x: 0.5, y: 1},
  };
}

/** A smaller, translucent pin, for a position that is shown only for comparison. */
export function createFadedPinMarker(pin: LayerPin): MapMarker {
  const marker = createPinMarker(pin, FADED_PIN_MARKER_WIDTH);
  return {
    ...marker,
    id: `${marker.id}-faded`,
    element: <View className="opacity-50">{marker.element}</View>,
  };
}

/** The absolute layout that puts the anchor of `marker` on `point`. */
export function calculateMarkerFrame(
  {size, anchor}: MapMarker,
  point: Point,
): ViewStyle {
  return {
    ...size,
    position: 'absolute',
    left: point.x - size.width * anchor.x,
    top: point.y - size.height * anchor.y,
  };
}
