import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinPen from 'lucide-react-native/icons/map-pin-pen';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {StatusBanner} from '@/components/StatusBanner';
import {useCommunityPin} from '@/hooks/useCommunityPin';
import type {ContributionAddress} from '@/models/contribution';
import type {Coordinates} from '@/models/coordinates';
import {formatDateTime} from '@/models/dateFormats';
import {getAddressCoordinates, type PlaceAddress} from '@/models/savedPlace';

import {CommunityPinDetails} from './CommunityPinDetails';
import {ConfirmPinButton} from './ConfirmPinButton';
import {PinActionButton} from './PinActionButton';
import {PinPositionRow} from './PinPositionRow';
import {UnresolvedContribution} from './UnresolvedContribution';
import {useContributeAction} from './useContributeAction';
import {useLivePinUpdates} from './useLivePinUpdates';

export interface CommunityLayerProps {
  address: PlaceAddress;
  /** The personal entrance. */
  entrance: Coordinates | null;
}

export function CommunityLayerContent({
  address,
  contributionAddress,
  entrance,
}: CommunityLayerProps & {
  contributionAddress: ContributionAddress;
}): ReactElement {
  const {placeKey} = contributionAddress;
  const pinState = useCommunityPin(placeKey);
  const {pin, status, refresh} = pinState;
  const {openContribute, checkRequirements, requirementSheet} =
    useContributeAction(address);
  const referencePoint = entrance
    ? {name: 'your entrance', coordinates: entrance}
    : {name: 'the address', coordinates: getAddressCoordinates(address)};
  useLivePinUpdates(placeKey, refresh);

  return (
    <View className="gap-3">
      <CommunityPinDetails {...pinState} referencePoint={referencePoint} />
      <UnresolvedContribution placeKey={placeKey} />
      {pin && status !== 'offline' && (
        <View className="flex-row flex-wrap gap-2">
          <ConfirmPinButton
            contributionAddress={contributionAddress}
            pin={pin}
            checkRequirements={checkRequirements}
          />
          <PinActionButton
            label="Suggest correction"
            icon={MapPinPen}
            onPress={openContribute}
          />
        </View>
      )}
      {!pin && status === 'current' && (
        <PinActionButton
          label="Share new entrance"
          icon={MapPinPlus}
          onPress={openContribute}
        />
      )}
      {pin && (status === 'offline' || status === 'failed') && (
        <StatusBanner
          tone="warning"
          icon={CloudOff}
          message={`Saved ${formatDateTime(pin.cachedAt)}, may be outdated`}
          action={
            status === 'failed' ? {label: 'Retry', onPress: refresh} : undefined
          }
        />
      )}
      {pin && <PinPositionRow address={address} pin={pin} />}
      <AppText variant="caption" color="textSecondary">
        Community pins come from other users. They may be wrong or incomplete
        and carry no guarantee.
      </AppText>
      {requirementSheet}
    </View>
  );
}
