import {compact} from 'es-toolkit';
import {useEffect, useRef, type ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {EntranceDiagram} from '@/components/map/EntranceDiagram';
import {EntranceMap} from '@/components/map/EntranceMap';
import {MapDisplayControls} from '@/components/map/MapDisplayControls';
import {MAP_TOOLBAR_HEIGHT} from '@/components/map/MapToolbar';
import {
  createAddressMarker,
  createPinMarker,
  PIN_MARKER_HEIGHT,
  type LayerPin,
} from '@/components/map/markers';
import {useLineColors} from '@/components/map/useLineColors';
import {useMapDisplay} from '@/components/map/useMapDisplay';
import type {Coordinates} from '@/models/coordinates';
import {BUILDING_ZOOM, fitCamera, type Viewport} from '@/models/mapCamera';
import type {MapCanvasHandle} from '@/platform/map';
import {RADII} from '@/theme/tokens';

import {PlaceToolbar, type PlaceToolbarProps} from './PlaceToolbar';

const WINDOW_HEIGHT_FRACTION = 0.37;
const ADDRESS_LABEL_PADDING = 52;
const CONTROL_COLUMN_PADDING = 96;

interface PlaceMapProps extends Omit<PlaceToolbarProps, 'display'> {
  address: Coordinates;
  pin: LayerPin | null;
}

/** The map extends under the status bar and under the panel's rounded corners. */
function useMapViewport(hasPin: boolean): Viewport {
  const {width, height} = useWindowDimensions();
  const {top} = useSafeAreaInsets();
  return {
    width,
    height:
      top + Math.round((height - top) * WINDOW_HEIGHT_FRACTION) + RADII.panel,
    padding: {
      top: top + MAP_TOOLBAR_HEIGHT + (hasPin ? PIN_MARKER_HEIGHT : 0),
      bottom: RADII.panel + ADDRESS_LABEL_PADDING,
      horizontal: CONTROL_COLUMN_PADDING,
    },
  };
}

/** Frames the address marker and one layer's pin, on the map or in the diagram. */
export function PlaceMap({
  address,
  pin,
  ...toolbarProps
}: PlaceMapProps): ReactElement {
  const lineColors = useLineColors();
  const isAnimated = !useReducedMotion();
  const display = useMapDisplay();
  const canvasRef = useRef<MapCanvasHandle>(null);
  const viewport = useMapViewport(pin !== null);
  const camera = fitCamera(
    [address, pin?.coordinates ?? address],
    viewport,
    BUILDING_ZOOM,
  );
  const {
    center: {lat, lon},
    zoom,
  } = camera;

  useEffect(() => {
    canvasRef.current?.moveCamera({center: {lat, lon}, zoom}, {isAnimated});
  }, [lat, lon, zoom, isAnimated]);

  return (
    <View style={{height: viewport.height, marginBottom: -RADII.panel}}>
      <EntranceMap
        ref={canvasRef}
        display={display}
        initialCamera={camera}
        verticalPadding={RADII.panel}
        markers={compact([
          createAddressMarker(address),
          pin && createPinMarker(pin),
        ])}
        connector={
          pin
            ? {
                start: address,
                end: pin.coordinates,
                color: lineColors[pin.layer],
              }
            : undefined
        }
        diagram={
          <EntranceDiagram address={address} pin={pin} viewport={viewport} />
        }
      />
      <PlaceToolbar display={display} {...toolbarProps} />
      <View className="absolute bottom-9 right-4">
        <MapDisplayControls display={display} />
      </View>
    </View>
  );
}
