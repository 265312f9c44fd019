import {invariant, pick} from 'es-toolkit';
import {useState, type ReactElement} from 'react';

import {CommunityPinPlaceholder} from '@/components/contribution/CommunityPinPlaceholder';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {useCommunityPin} from '@/hooks/useCommunityPin';
import {useIsCompactWindow} from '@/hooks/useIsCompactWindow';
import {usePlaceDetails} from '@/hooks/usePlaces';
import {SheetScreen} from '@/modals/SheetScreen';
import type {CommunityPinCache} from '@/models/communityPin';
import {getContributionAddress} from '@/models/contribution';
import {getAddressCoordinates} from '@/models/savedPlace';
import type {StackScreenProps} from '@/navigation/routes';

import {ContributeForm} from './components/ContributeForm';

export function ContributeScreen({
  route,
}: StackScreenProps<'Contribute'>): ReactElement | null {
  const {address} = route.params;
  const contributionAddress = getContributionAddress(address);
  invariant(
    contributionAddress,
    `Contribute requires a providerRef: placeId=${address.id}`,
  );
  const subtitle = useIsCompactWindow()
    ? undefined
    : contributionAddress.addressText;
  const entrance = usePlaceDetails(address.id).data?.entrance;
  const {pin, status, refresh} = useCommunityPin(address.providerRef);

  // Fixed once known, so that a refresh cannot retarget the form to an unseen pin.
  const [targetPin, setTargetPin] = useState<CommunityPinCache | null>();
  if (targetPin === undefined && !pin && status !== 'current') {
    return (
      <SheetScreen title="Contribute" subtitle={subtitle}>
        <ScreenScrollView contentContainerClassName="py-6">
          <CommunityPinPlaceholder status={status} onRetry={refresh} />
        </ScreenScrollView>
      </SheetScreen>
    );
  }
  if (targetPin === undefined) {
    setTargetPin(pin);
    return null;
  }
  return (
    <SheetScreen
      title={targetPin ? 'Suggest correction' : 'Share new entrance'}
      subtitle={subtitle}>
      <ContributeForm
        contributionAddress={contributionAddress}
        addressCoordinates={getAddressCoordinates(address)}
        targetPin={targetPin}
        entranceCoordinates={entrance ? pick(entrance, ['lat', 'lon']) : null}
      />
    </SheetScreen>
  );
}
