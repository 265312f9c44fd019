import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {useServiceContext} from '@/hooks/useServiceContext';
import {useSettings} from '@/hooks/useSettings';
import type {MapCanvasProps} from '@/platform/map';

import type {MapDisplay} from './useMapDisplay';

interface EntranceMapProps extends Omit<
  MapCanvasProps,
  'isSatellite' | 'onLoad'
> {
  display: MapDisplay;
  diagram: ReactNode;
}

/** Fills its parent with the map or the diagram. The covered map keeps loading and keeps its camera. */
export function EntranceMap({
  display,
  diagram,
  onCenterChange,
  ...canvasProps
}: EntranceMapProps): ReactElement {
  const {MapCanvas} = useServiceContext().platform.map;
  const {isSatelliteEnabled} = useSettings();
  return (
    <>
      {display.hasMap && (
        <View
          aria-hidden={display.isDiagramVisible}
          // A change of `aria-hidden` would otherwise reparent the map, which Android then rebuilds.
          collapsable={false}
          className="absolute inset-0 bg-surfaceMuted">
          <MapCanvas
            isSatellite={isSatelliteEnabled}
            onLoad={display.reportLoad}
            onCenterChange={(center, details) => {
              if (details.isGesture) {
                display.reportGesture();
              }
              onCenterChange?.(center, details);
            }}
            {...canvasProps}
          />
        </View>
      )}
      {display.isDiagramVisible && (
        <View className="absolute inset-0 overflow-hidden bg-surfaceMuted">
          {diagram}
        </View>
      )}
    </>
  );
}
