import {clamp, meanBy} from 'es-toolkit';
import {useRef, type RefObject} from 'react';
import type {
  GestureResponderEvent,
  GestureResponderHandlers,
} from 'react-native';

import {unprojectOffset} from '@/models/mapCamera';
import type {MapCamera} from '@/platform/map';

const MIN_ZOOM = 4;
const MAX_ZOOM = 21;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;

interface TouchSummary {
  x: number;
  y: number;
  /** The mean distance of the touches from their centroid; 0 for one touch. */
  spread: number;
}

function summarizeTouches({
  nativeEvent: {touches},
}: GestureResponderEvent): TouchSummary {
  const x = meanBy(touches, touch => touch.pageX);
  const y = meanBy(touches, touch => touch.pageY);
  return {
    x,
    y,
    spread: meanBy(touches, touch =>
      Math.hypot(touch.pageX - x, touch.pageY - y),
    ),
  };
}

/** Props for a View that pans by dragging and zooms by pinching or with the wheel. */
export function useMapGestures(
  cameraRef: RefObject<MapCamera>,
  onCameraChange: (changes: Partial<MapCamera>) => void,
): GestureResponderHandlers & {onWheel: (event: {deltaY: number}) => void} {
  const previousTouchesRef = useRef<TouchSummary>({x: 0, y: 0, spread: 0});

  function recordTouches(event: GestureResponderEvent): void {
    previousTouchesRef.current = summarizeTouches(event);
  }

  function calculateZoom(zoomDelta: number): number {
    return clamp(cameraRef.current.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM);
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderStart: recordTouches,
    onResponderEnd: recordTouches,
    onResponderMove: event => {
      const previous = previousTouchesRef.current;
      recordTouches(event);
      const {x, y, spread} = previousTouchesRef.current;
      const isPinch = previous.spread > 0 && spread > 0;
      onCameraChange({
        center: unprojectOffset(
          {x: previous.x - x, y: previous.y - y},
          cameraRef.current,
        ),
        zoom: isPinch
          ? calculateZoom(Math.log2(spread / previous.spread))
          : undefined,
      });
    },
    onWheel: ({deltaY}) =>
      onCameraChange({
        zoom: calculateZoom(-deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL),
      }),
  };
}
