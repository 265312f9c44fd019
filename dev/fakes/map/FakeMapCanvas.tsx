import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {StyleSheet, Text, View, type LayoutRectangle} from 'react-native';

import type {Coordinates} from '@/models/coordinates';
import type {MapCamera, MapCanvasProps} from '@/platform/map';
import {FONT_FAMILIES} from '@/theme/tokens';
import {useThemeName} from '@/theme/useTheme';

import type {MapMode} from './fakeMap';
import {MapOverlays} from './MapOverlays';
import {MAP_PALETTES} from './mapPalettes';
import {SchematicCity} from './SchematicCity';
import {useMapGestures} from './useMapGestures';

export interface MountedCanvas {
  getCamera(): MapCamera;
  getProps(): MapCanvasProps;
  /** Moves the camera as a user's drag would. */
  dragTo(center: Coordinates): void;
}

interface FakeMapCanvasProps extends MapCanvasProps {
  mode: MapMode;
  mountedCanvases: Set<MountedCanvas>;
}

export function FakeMapCanvas({
  ref,
  mode,
  mountedCanvases,
  ...props
}: FakeMapCanvasProps): ReactElement {
  const {
    initialCamera,
    isSatellite,
    markers,
    connector,
    verticalPadding = 0,
  } = props;
  const [initialMode] = useState(mode);
  const [camera, setCamera] = useState(initialCamera);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const cameraRef = useRef(camera);
  const propsRef = useRef(props);
  const themeName = useThemeName();
  const palette = MAP_PALETTES[isSatellite ? 'satellite' : themeName];

  useLayoutEffect(() => {
    propsRef.current = props;
  });

  const updateCamera = useCallback(
    (changes: Partial<MapCamera>, isGesture: boolean) => {
      const {center = cameraRef.current.center, zoom = cameraRef.current.zoom} =
        changes;
      cameraRef.current = {center, zoom};
      setCamera(cameraRef.current);
      propsRef.current.onCenterChange?.(center, {isGesture});
    },
    [],
  );

  const gestureHandlers = useMapGestures(cameraRef, changes =>
    updateCamera(changes, true),
  );

  useImperativeHandle(
    ref,
    () => ({
      getCamera: async () => cameraRef.current,
      moveCamera: changes => updateCamera(changes, false),
    }),
    [updateCamera],
  );

  useEffect(() => {
    const canvas: MountedCanvas = {
      getCamera: () => cameraRef.current,
      getProps: () => propsRef.current,
      dragTo: center => updateCamera({center}, true),
    };
    mountedCanvases.add(canvas);
    if (initialMode === 'working') {
      propsRef.current.onLoad?.();
    }
    return () => {
      mountedCanvases.delete(canvas);
    };
  }, [initialMode, mountedCanvases, updateCamera]);

  if (initialMode === 'no-key') {
    throw new Error(
      'MapCanvas mounted while isAvailable() is false, which crashes on a device',
    );
  }

  return (
    <View
      testID="map-canvas"
      style={[styles.canvas, {backgroundColor: palette.land}]}
      onLayout={event => setLayout(event.nativeEvent.layout)}
      {...gestureHandlers}>
      {layout && initialMode === 'working' && (
        <SchematicCity
          camera={camera}
          size={layout}
          palette={palette}
          isSatellite={isSatellite}
        />
      )}
      <MapOverlays
        camera={camera}
        size={layout}
        markers={markers}
        connector={connector}
      />
      <Text
        style={[
          styles.attribution,
          {
            bottom: verticalPadding,
            color: palette.label,
            backgroundColor: palette.street,
          },
        ]}>
        Preview map
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
  },
  attribution: {
    position: 'absolute',
    left: 12,
    marginBottom: 8,
    paddingHorizontal: 6,
    borderRadius: 6,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 11,
    lineHeight: 18,
  },
});
