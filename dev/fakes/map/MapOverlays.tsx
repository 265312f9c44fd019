import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';

import type {Coordinates} from '@/models/coordinates';
import {projectToOffset} from '@/models/mapCamera';
import type {MapCamera, MapCanvasProps} from '@/platform/map';

interface MapOverlaysProps extends Pick<
  MapCanvasProps,
  'markers' | 'connector'
> {
  camera: MapCamera;
  /** Null before the first layout, and always under Jest. */
  size: {width: number; height: number} | null;
}

export function MapOverlays({
  camera,
  size,
  markers,
  connector,
}: MapOverlaysProps): ReactElement {
  function projectToCanvas(coordinates: Coordinates): {x: number; y: number} {
    const {x, y} = projectToOffset(coordinates, camera);
    return {x: x + (size?.width ?? 0) / 2, y: y + (size?.height ?? 0) / 2};
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlays]}>
      {connector && (
        <Svg width="100%" height="100%" aria-hidden>
          <Line
            x1={projectToCanvas(connector.start).x}
            y1={projectToCanvas(connector.start).y}
            x2={projectToCanvas(connector.end).x}
            y2={projectToCanvas(connector.end).y}
            stroke={connector.color}
            strokeWidth={3}
            strokeDasharray="0.1 7"
            strokeLinecap="round"
          />
        </Svg>
      )}
      {markers.map(marker => {
        const {x, y} = projectToCanvas(marker.coordinates);
        const left = x - marker.size.width * marker.anchor.x;
        const top = y - marker.size.height * marker.anchor.y;
        return (
          <View
            key={marker.id}
            testID={`map-marker-${marker.id}`}
            style={[styles.marker, marker.size, {left, top}]}>
            {marker.element}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  overlays: {pointerEvents: 'none'},
  marker: {position: 'absolute'},
});
