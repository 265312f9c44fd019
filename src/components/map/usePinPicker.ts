import {useRef, useState} from 'react';

import {useServiceContext} from '@/hooks/useServiceContext';
import type {Coordinates} from '@/models/coordinates';
import {
  isSamePosition,
  moveCoordinates,
  type CompassDirection,
} from '@/models/geometry';
import {
  BUILDING_ZOOM,
  MIN_POSITIONING_ZOOM,
  unprojectOffset,
} from '@/models/mapCamera';
import type {Point} from '@/models/mapProjection';
import type {MapCamera, MapCanvasHandle, MapCanvasProps} from '@/platform/map';
import {reportError} from '@/services/errorReporting';

import {useCurrentPosition, type CurrentPosition} from './useCurrentPosition';
import {useMapDisplay, type MapDisplay} from './useMapDisplay';

/** 10 feet. */
export const STEP_DISTANCE_METERS = 3.048;

type CameraTarget = Pick<MapCamera, 'center'> & Partial<MapCamera>;

interface PinPickerOptions {
  /** Read once, on mount. */
  initialCoordinates: Coordinates;
  initialZoom?: number;
}

interface PinPosition {
  coordinates: Coordinates;
  /** True if the pin was moved, and the map is close enough to tell buildings apart. */
  isPositioned: boolean;
}

export interface PinPickerController {
  /** For display: it can trail a moving map. Save the result of `readPosition`. */
  coordinates: Coordinates;
  hasMoved: boolean;
  display: MapDisplay;
  currentPosition: CurrentPosition;
  canvasProps: Pick<MapCanvasProps, 'ref' | 'initialCamera' | 'onCenterChange'>;
  /** Stops the map and resolves to the position of the pin's tip. */
  readPosition: () => Promise<PinPosition>;
  movePinTo: (coordinates: Coordinates) => void;
  stepPin: (direction: CompassDirection) => void;
  /** Follows a drag of the pin by `offset`. The map recenters on it when it is released. */
  dragPin: (offset: Point, details: {isReleased: boolean}) => Promise<void>;
}

/** The state of a `PinPicker`. */
export function usePinPicker({
  initialCoordinates: {lat, lon},
  initialZoom = BUILDING_ZOOM,
}: PinPickerOptions): PinPickerController {
  const {crashReporter} = useServiceContext().platform;
  const [initialCamera] = useState({center: {lat, lon}, zoom: initialZoom});
  const [coordinates, setCoordinates] = useState(initialCamera.center);
  const coordinatesRef = useRef(coordinates);
  const canvasRef = useRef<MapCanvasHandle>(null);
  // Set while the camera has yet to reach the pin; its center is not the pin's then.
  const cameraTargetRef = useRef<CameraTarget | null>(null);
  const display = useMapDisplay();
  const currentPosition = useCurrentPosition(centerOnBuilding);

  function updateCoordinates(nextCoordinates: Coordinates): void {
    coordinatesRef.current = nextCoordinates;
    setCoordinates(nextCoordinates);
  }

  function setCameraTarget(target: CameraTarget): void {
    cameraTargetRef.current = target;
    updateCoordinates(target.center);
  }

  function moveCamera(
    target: CameraTarget,
    options: {isAnimated: boolean},
  ): void {
    setCameraTarget(target);
    canvasRef.current?.moveCamera(target, options);
  }

  function centerOnBuilding(target: Coordinates): void {
    const center = {lat: target.lat, lon: target.lon};
    moveCamera({center, zoom: BUILDING_ZOOM}, {isAnimated: true});
  }

  function followCamera(
    center: Coordinates,
    {isGesture}: {isGesture: boolean},
  ): void {
    const isCenteredOnPin = isSamePosition(center, coordinatesRef.current);
    if (isGesture) {
      currentPosition.resetPosition();
    }
    if (isGesture || (!isCenteredOnPin && !cameraTargetRef.current)) {
      updateCoordinates(center);
    }
    if (isGesture || isCenteredOnPin) {
      cameraTargetRef.current = null;
    }
  }

  /** Resolves to undefined without a map, or when the native map fails the read. */
  async function readCamera(): Promise<MapCamera | undefined> {
    try {
      return await canvasRef.current?.getCamera();
    } catch (error) {
      reportError(crashReporter, error);
      return undefined;
    }
  }

  async function readPosition(): Promise<PinPosition> {
    const camera = await readCamera();
    const {center, zoom} = {
      center: coordinatesRef.current,
      zoom: initialCamera.zoom,
      ...camera,
      ...cameraTargetRef.current,
    };
    // Keeps an unmoved pin exact, although the map rounds its camera.
    const tip = isSamePosition(center, coordinatesRef.current)
      ? coordinatesRef.current
      : center;
    moveCamera({center: tip, zoom}, {isAnimated: false});
    // A position that arrives later must not move the pin behind a confirmation.
    if (currentPosition.isLocating) {
      currentPosition.resetPosition();
    }
    return {
      coordinates: tip,
      isPositioned:
        zoom >= MIN_POSITIONING_ZOOM &&
        !isSamePosition(tip, initialCamera.center),
    };
  }

  return {
    coordinates,
    hasMoved: !isSamePosition(coordinates, initialCamera.center),
    display,
    currentPosition,
    canvasProps: {ref: canvasRef, initialCamera, onCenterChange: followCamera},
    readPosition,
    movePinTo(target) {
      currentPosition.resetPosition();
      centerOnBuilding(target);
    },
    stepPin(direction) {
      currentPosition.resetPosition();
      const center = moveCoordinates(
        coordinatesRef.current,
        direction,
        STEP_DISTANCE_METERS,
      );
      moveCamera({...cameraTargetRef.current, center}, {isAnimated: false});
    },
    async dragPin(offset, {isReleased}) {
      currentPosition.resetPosition();
      const camera = await readCamera();
      // After a failed read, the map must still recenter on the position that is saved.
      const target = camera
        ? {center: unprojectOffset(offset, camera)}
        : cameraTargetRef.current;
      if (!target) {
        return;
      }
      if (isReleased) {
        moveCamera(target, {isAnimated: true});
      } else {
        setCameraTarget(target);
      }
    },
  };
}
