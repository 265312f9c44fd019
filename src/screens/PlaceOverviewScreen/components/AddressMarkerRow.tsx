import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {IconButton} from '@/components/IconButton';
import {AddressMarker} from '@/components/map/AddressMarker';
import {formatCoordinates, type Coordinates} from '@/models/coordinates';

import type {HandOff} from '../useHandOff';

interface AddressMarkerRowProps {
  coordinates: Coordinates;
  /** Null while the footer holds these actions. */
  handOff: HandOff | null;
}

export function AddressMarkerRow({
  coordinates,
  handOff,
}: AddressMarkerRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <AddressMarker />
      <View className="flex-1">
        <AppText variant="label">Address marker</AppText>
        <AppText variant="caption" color="textSecondary">
          {formatCoordinates(coordinates)}
        </AppText>
      </View>
      {handOff && (
        <View className="-mx-3 flex-row">
          <IconButton
            icon={Copy}
            color="personal"
            label={`Copy coordinates of ${handOff.targetName}`}
            onPress={handOff.copyCoordinates}
          />
          <IconButton
            icon={ExternalLink}
            color="personal"
            label={`Open in Maps at ${handOff.targetName}`}
            onPress={handOff.openInMaps}
          />
        </View>
      )}
    </View>
  );
}
