import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';

import {useSubmitContribution} from '@/components/contribution/useSubmitContribution';
import {LabeledButton} from '@/components/LabeledButton';
import {showSaveErrorToast} from '@/components/showToast';
import {usePinRole, useUnresolvedContributions} from '@/hooks/useContributions';
import type {CommunityPinCache} from '@/models/communityPin';
import {
  createContributionDraft,
  type ContributionAddress,
} from '@/models/contribution';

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
      submission.mutate(
        createContributionDraft(contributionAddress, pin, pin),
        {
          onError: showSaveErrorToast,
        },
      );
    }
  }

  return (
    <LabeledButton
      label={role ? ROLE_LABELS[role] : 'Confirm'}
      icon={Check}
      variant="outline"
      isCompact
      isDisabled={role !== null || !isAddressResolved}
      isLoading={submission.isPending}
      onPress={confirmPin}
      className="max-w-full grow px-3"
    />
  );
}
