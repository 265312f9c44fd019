import {useState, type ReactElement} from 'react';
import {Linking} from 'react-native';

import type {LayerPin} from '@/components/map/markers';
import {showToast} from '@/components/showToast';
import {useServiceContext} from '@/hooks/useServiceContext';
import {useSettings} from '@/hooks/useSettings';
import {MapAppSheet} from '@/modals/MapAppSheet';
import {formatCoordinates, type Coordinates} from '@/models/coordinates';
import {createMapAppUrl, MAP_APP_NAMES} from '@/models/mapApps';
import type {MapApp} from '@/models/settings';

const TARGET_NAMES = {
  personal: 'your entrance',
  community: 'the community pin',
  address: 'the address marker',
};

export interface HandOff {
  /** Tells the user which position the actions use, for example "your entrance". */
  targetName: string;
  copyCoordinates: () => void;
  openInMaps: () => void;
  /** Render it in the screen: `openInMaps` opens it until a map app is chosen. */
  mapAppSheet: ReactElement;
}

/** Copy and Open in Maps, for the visible layer's pin or else the address marker. */
export function useHandOff(
  visiblePin: LayerPin | null,
  address: Coordinates,
): HandOff {
  const {clipboard} = useServiceContext().platform;
  const settings = useSettings();
  const [isChoosingMapApp, setIsChoosingMapApp] = useState(false);
  const coordinates = visiblePin?.coordinates ?? address;
  const targetName = TARGET_NAMES[visiblePin?.layer ?? 'address'];

  async function openMapApp(mapApp: MapApp): Promise<void> {
    try {
      await Linking.openURL(createMapAppUrl(mapApp, coordinates));
    } catch {
      showToast(
        `Could not open ${MAP_APP_NAMES[mapApp]}. Choose another map app in Settings.`,
      );
    }
  }

  return {
    targetName,
    copyCoordinates: () => {
      clipboard.copyText(formatCoordinates(coordinates));
      showToast(`Copied coordinates of ${targetName}`);
    },
    openInMaps: () =>
      settings.mapApp ? openMapApp(settings.mapApp) : setIsChoosingMapApp(true),
    mapAppSheet: (
      <MapAppSheet
        isOpen={isChoosingMapApp}
        subtitle="It receives coordinates only. You can change it later in Settings."
        onClose={() => setIsChoosingMapApp(false)}
        onSelect={openMapApp}
      />
    ),
  };
}
