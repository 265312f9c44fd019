import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';

import {useSubmitContribution} from '@/components/contribution/useSubmitContribution';
import {showSaveErrorToast} from '@/components/showToast';
import {usePinRole, useUnresolvedContributions} from '@/hooks/useContributions';
import type {CommunityPinCache} from '@/models/communityPin';
import {
  createContributionDraft,
  type ContributionAddress,
} from '@/models/contribution';

import {PinActionButton} from './PinActionButton';

const ROLE_LABELS = {author: 'Your pin', confirmer: 'Confirmed'};

interface ConfirmPinButtonProps {
  contributionAddress: ContributionAddress;
  pin: CommunityPinCache;
  checkRequirements: () => boolean;
}

export function ConfirmPinButton({
  contributionAddress,
  pin,
  checkRequirements,
}: ConfirmPinButtonProps): ReactElement {
  const submission = useSubmitContribution();
  const {data: role} = usePinRole(pin.communityPinId);
  const isAddressResolved = useUnresolvedContributions().data?.every(
    ({placeKey}) => placeKey !== pin.placeKey,
  );

  function confirmPin(): void {
    if (checkRequirements()) {
      const draft = createContributionDraft(contributionAddress, pin, pin);
      submission.mutate(draft, {onError: showSaveErrorToast});
    }
  }

  return (
    <PinActionButton
      label={role ? ROLE_LABELS[role] : 'Confirm'}
      icon={Check}
      isDisabled={role !== null || !isAddressResolved}
      isLoading={submission.isPending}
      onPress={confirmPin}
      // With a role, the label is a status and must stay legible.
      className={
        role ? 'border-successTint bg-successTint opacity-100' : undefined
      }
    />
  );
}
