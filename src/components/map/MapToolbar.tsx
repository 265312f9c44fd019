import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useSettings} from '@/hooks/useSettings';

import {LightStatusBar} from '../LightStatusBar';
import {overlayStyles} from './overlayStyles';
import type {MapDisplay} from './useMapDisplay';

export const MAP_TOOLBAR_HEIGHT = 60;

interface MapToolbarProps {
  display: MapDisplay;
  children: ReactNode;
}

/** The row of floating controls on a map that extends under the status bar. */
export function MapToolbar({display, children}: MapToolbarProps): ReactElement {
  const {top} = useSafeAreaInsets();
  const {isSatelliteEnabled} = useSettings();
  return (
    <View
      style={[overlayStyles.controls, {top}]}
      className="absolute inset-x-0 flex-row items-start gap-2 px-4 pt-3">
      {isSatelliteEnabled && !display.isDiagramVisible && <LightStatusBar />}
      {children}
    </View>
  );
}
