import Compass from 'lucide-react-native/icons/compass';
import Layers from 'lucide-react-native/icons/layers';
import MapIcon from 'lucide-react-native/icons/map';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useServiceMutation} from '@/hooks/useServiceMutation';
import {useSettings} from '@/hooks/useSettings';
import {saveSettings} from '@/services/settingsService';
import {mergeClassNames} from '@/theme/mergeClassNames';

import {AppIcon} from '../AppIcon';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {showSaveErrorToast} from '../showToast';
import {overlayStyles} from './overlayStyles';
import type {MapDisplay} from './useMapDisplay';

interface MapDisplayControlsProps {
  display: MapDisplay;
  /** False without an address to measure from. The switch then only leads back to the map. */
  hasDiagram?: boolean;
  isHorizontal?: boolean;
}

/** The satellite toggle, or the diagram's north arrow, and the map and diagram switch. */
export function MapDisplayControls({
  display,
  hasDiagram = true,
  isHorizontal = false,
}: MapDisplayControlsProps): ReactElement {
  const {isSatelliteEnabled} = useSettings();
  const settingsMutation = useServiceMutation(saveSettings, {
    onError: showSaveErrorToast,
  });
  return (
    <View
      style={overlayStyles.controls}
      className={mergeClassNames(
        'items-center gap-2 self-end',
        isHorizontal && 'flex-row',
      )}>
      {display.isDiagramVisible && hasDiagram && (
        <View aria-hidden className="w-12 items-center">
          <AppIcon
            icon={Navigation2}
            color="textSecondary"
            size={18}
            isFilled
          />
          <AppText
            variant="footnote"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}>
            N
          </AppText>
        </View>
      )}
      {!display.isDiagramVisible && (
        <IconButton
          isFloating
          icon={Layers}
          label={
            isSatelliteEnabled ? 'Hide satellite view' : 'Show satellite view'
          }
          color={isSatelliteEnabled ? 'onFill' : 'text'}
          className={isSatelliteEnabled ? 'bg-primary' : undefined}
          onPress={() =>
            settingsMutation.mutate({isSatelliteEnabled: !isSatelliteEnabled})
          }
        />
      )}
      {display.hasMap && (hasDiagram || display.isDiagramVisible) && (
        <IconButton
          isFloating
          icon={display.isDiagramVisible ? MapIcon : Compass}
          label={display.isDiagramVisible ? 'Show map' : 'Show diagram'}
          onPress={display.toggleDiagram}
        />
      )}
    </View>
  );
}
