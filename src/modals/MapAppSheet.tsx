import CarFront from 'lucide-react-native/icons/car-front';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Navigation from 'lucide-react-native/icons/navigation';
import type {ReactElement} from 'react';
import {Platform} from 'react-native';

import {showSaveErrorToast} from '@/components/showToast';
import {useServiceMutation} from '@/hooks/useServiceMutation';
import {useSettings} from '@/hooks/useSettings';
import {listMapApps, MAP_APP_NAMES} from '@/models/mapApps';
import type {MapApp} from '@/models/settings';
import {saveSettings} from '@/services/settingsService';

import {OptionSheet} from './OptionSheet';

const MAP_APP_ICONS = {google: MapPinned, apple: Navigation, waze: CarFront};

interface MapAppSheetProps {
  isOpen: boolean;
  onClose: () => void;
  subtitle?: string;
  onSelect?: (mapApp: MapApp) => void;
}

/** Asks which map app receives coordinates, and stores the answer. */
export function MapAppSheet({
  subtitle = 'It receives coordinates only.',
  onSelect,
  ...sheetProps
}: MapAppSheetProps): ReactElement {
  const settings = useSettings();
  const settingsMutation = useServiceMutation(saveSettings, {
    onError: showSaveErrorToast,
  });
  return (
    <OptionSheet
      title="Choose a map app"
      subtitle={subtitle}
      options={listMapApps(Platform.OS).map(value => ({
        value,
        title: MAP_APP_NAMES[value],
        icon: MAP_APP_ICONS[value],
      }))}
      selectedValue={settings.mapApp}
      onSelect={mapApp => {
        settingsMutation.mutate({mapApp});
        onSelect?.(mapApp);
      }}
      {...sheetProps}
    />
  );
}
