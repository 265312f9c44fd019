import MapPinPen from 'lucide-react-native/icons/map-pin-pen';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {CommunityPinPlaceholder} from '@/components/contribution/CommunityPinPlaceholder';
import {LAYER_ICONS} from '@/components/EntrancePin';
import {InfoRow} from '@/components/InfoRow';
import {LabeledButton} from '@/components/LabeledButton';
import {useCommunityPin} from '@/hooks/useCommunityPin';
import type {ContributionAddress} from '@/models/contribution';
import type {Coordinates} from '@/models/coordinates';
import type {PlaceAddress} from '@/models/savedPlace';

import {CommunityPinDetails} from './CommunityPinDetails';
import {ConfirmPinButton} from './ConfirmPinButton';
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
  const {pin, status, refresh} = useCommunityPin(placeKey);
  const {openContribute, checkRequirements, requirementSheet} =
    useContributeAction(address);
  useLivePinUpdates(placeKey, refresh);

  return (
    <View className="gap-3">
      {pin && (
        <CommunityPinDetails
          pin={pin}
          status={status}
          entrance={entrance}
          onRetry={refresh}>
          <ConfirmPinButton
            contributionAddress={contributionAddress}
            pin={pin}
            checkRequirements={checkRequirements}
          />
          <LabeledButton
            label="Suggest correction"
            icon={MapPinPen}
            variant="outline"
            isCompact
            onPress={openContribute}
            className="max-w-full grow px-3"
          />
        </CommunityPinDetails>
      )}
      {!pin && status !== 'current' && (
        <CommunityPinPlaceholder status={status} onRetry={refresh} />
      )}
      {!pin && status === 'current' && (
        <>
          <InfoRow
            icon={LAYER_ICONS.community}
            tone="community"
            title="No community pin yet"
            description="Know which door to use? Share it and save the next driver the search."
          />
          <LabeledButton
            label="Share new entrance"
            icon={MapPinPlus}
            variant="outline"
            isCompact
            onPress={openContribute}
          />
        </>
      )}
      <UnresolvedContribution placeKey={placeKey} />
      {pin && <PinPositionRow address={address} pin={pin} />}
      <AppText variant="caption" color="textSecondary">
        Community pins come from other users. They may be wrong or incomplete
        and carry no guarantee.
      </AppText>
      {requirementSheet}
    </View>
  );
}
