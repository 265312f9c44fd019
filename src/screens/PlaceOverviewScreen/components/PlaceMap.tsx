import {useNavigation} from '@react-navigation/native';
import {compact} from 'es-toolkit';
import {useEffect, useRef, type ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '@/components/AppText';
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
import {useIsCompactWindow} from '@/hooks/useIsCompactWindow';
import type {Coordinates} from '@/models/coordinates';
import {BUILDING_ZOOM, fitCamera, type Viewport} from '@/models/mapCamera';
import type {StackScreenProps} from '@/navigation/routes';
import type {MapCanvasHandle} from '@/platform/map';
import {RADII} from '@/theme/tokens';

import {PlaceToolbar, type PlaceToolbarProps} from './PlaceToolbar';

// A compact map has no room below the toolbar, so it frames the pin between the buttons.
const LAYOUTS = {
  regular: {
    windowHeightFraction: 0.37,
    padding: {top: MAP_TOOLBAR_HEIGHT, bottom: 52, left: 116, right: 96},
  },
  compact: {
    windowHeightFraction: 0.27,
    padding: {top: 4, bottom: 48, left: 116, right: 144},
  },
};

interface PlaceMapProps extends Omit<PlaceToolbarProps, 'display'> {
  address: Coordinates;
  pin: LayerPin | null;
}

/** The map extends under the status bar and under the panel's rounded corners. */
function useMapViewport(hasPin: boolean): Viewport {
  const {width, height} = useWindowDimensions();
  const {top} = useSafeAreaInsets();
  const {windowHeightFraction, padding} = useIsCompactWindow()
    ? LAYOUTS.compact
    : LAYOUTS.regular;
  return {
    width,
    height:
      top + Math.round((height - top) * windowHeightFraction) + RADII.panel,
    padding: {
      ...padding,
      top: top + padding.top + (hasPin ? PIN_MARKER_HEIGHT : 0),
      bottom: RADII.panel + padding.bottom,
    },
  };
}

/** Frames the address marker and one layer's pin, on the map or in the diagram. */
export function PlaceMap({
  address,
  pin,
  ...toolbarProps
}: PlaceMapProps): ReactElement {
  const navigation =
    useNavigation<StackScreenProps<'PlaceOverview'>['navigation']>();
  const isCompact = useIsCompactWindow();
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
    function frameMarkers(): void {
      canvasRef.current?.moveCamera({center: {lat, lon}, zoom}, {isAnimated});
    }
    frameMarkers();
    // Android detaches the map while an editor covers it, and then restores its earlier camera.
    return navigation.addListener('transitionEnd', frameMarkers);
  }, [lat, lon, zoom, isAnimated, navigation]);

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
      {display.isFallback && (
        <AppText
          variant="footnote"
          color="textSecondary"
          maxFontSizeMultiplier={1}
          className="absolute bottom-9 left-gutter w-20">
          Map unavailable
        </AppText>
      )}
      <PlaceToolbar display={display} {...toolbarProps} />
      <View className="absolute bottom-9 right-4">
        <MapDisplayControls display={display} isHorizontal={isCompact} />
      </View>
    </View>
  );
}
