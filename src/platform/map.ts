import type {ComponentType, ReactElement, Ref} from 'react';

import type {Coordinates} from '@/models/coordinates';

export interface MapCamera {
  center: Coordinates;
  /** Web Mercator zoom level: the world is 256 * 2^zoom dp wide. */
  zoom: number;
}

export interface MapMarker {
  /** Changes whenever the appearance does, because the native map rasterizes `element`. */
  id: string;
  coordinates: Coordinates;
  element: ReactElement;
  size: {width: number; height: number};
  /** The point of `element` that lies on `coordinates`, as fractions of `size`. */
  anchor: {x: number; y: number};
}

/** A dotted line between two markers. */
export interface MapConnector {
  start: Coordinates;
  end: Coordinates;
  color: string;
}

export interface MapCanvasHandle {
  /** The camera at this instant, also during a gesture or an animation. */
  getCamera(): Promise<MapCamera>;
  moveCamera(camera: Partial<MapCamera>, options: {isAnimated: boolean}): void;
}

export interface MapCanvasProps {
  ref?: Ref<MapCanvasHandle>;
  /** Read once, on mount. */
  initialCamera: MapCamera;
  isSatellite: boolean;
  markers: MapMarker[];
  connector?: MapConnector;
  /**
   * Padding in dp at both the top and the bottom edge. It lifts the provider's
   * logo above an overlapping panel and keeps the camera at the view's center.
   */
  verticalPadding?: number;
  /** Called while the camera moves and when it stops, for any cause. */
  onCenterChange?: (center: Coordinates, details: {isGesture: boolean}) => void;
  /** Called when tiles have rendered. The map library has no failure event. */
  onLoad?: () => void;
}

export interface MapAdapter {
  /** False without an API key, in which case mounting `MapCanvas` crashes natively. */
  isAvailable(): boolean;
  /** A north-up map that fills its parent. */
  MapCanvas: ComponentType<MapCanvasProps>;
}
