import {useEffect, useState} from 'react';
import {useDebouncedCallback} from 'use-debounce';

import {useServiceContext} from '@/hooks/useServiceContext';

export const MAP_LOAD_TIMEOUT_MS = 6000;

/** `fallback` is the diagram that the app chose; `diagram` is the one that the user chose. */
type DisplayMode = 'initialMap' | 'map' | 'diagram' | 'fallback';

export interface MapDisplay {
  /** False without an API key; the diagram is then the only view. */
  hasMap: boolean;
  isDiagramVisible: boolean;
  /** True while the diagram stands in for a map that is missing or did not load. */
  isFallback: boolean;
  toggleDiagram: () => void;
  reportLoad: () => void;
  reportGesture: () => void;
}

/**
 * Chooses between the map and the diagram. The map library has no failure
 * event, so a timeout stands in for one. A map that loads after it waits for
 * the user to switch back, so that controls do not change during use.
 */
export function useMapDisplay(): MapDisplay {
  const {map, connectivity} = useServiceContext().platform;
  const hasMap = map.isAvailable();
  // iOS reports a load even if each tile failed, so offline starts on the diagram.
  const [mode, setMode] = useState<DisplayMode>(
    hasMap && connectivity.isOnline() ? 'initialMap' : 'fallback',
  );
  const [hasLoaded, setHasLoaded] = useState(false);
  const isAwaitingLoad = mode === 'initialMap' && !hasLoaded;
  const isDiagramVisible = mode === 'diagram' || mode === 'fallback';
  const restartLoadTimeout = useDebouncedCallback(
    () => setMode('fallback'),
    MAP_LOAD_TIMEOUT_MS,
  );

  useEffect(() => {
    if (isAwaitingLoad) {
      restartLoadTimeout();
      return restartLoadTimeout.cancel;
    }
  }, [isAwaitingLoad, restartLoadTimeout]);

  return {
    hasMap,
    isDiagramVisible,
    isFallback: mode === 'fallback',
    toggleDiagram: () => setMode(isDiagramVisible ? 'map' : 'diagram'),
    reportLoad: () => setHasLoaded(true),
    // Android reports no load while the user keeps panning.
    reportGesture: () => {
      if (isAwaitingLoad) {
        restartLoadTimeout();
      }
    },
  };
}
