import type {ReactElement} from 'react';

import {showSaveErrorToast} from '@/components/showToast';
import {useContributions} from '@/hooks/useContributions';
import {useServiceMutation} from '@/hooks/useServiceMutation';
import type {Contribution} from '@/models/contribution';
import {removeContribution} from '@/services/community/contributionQueue';

import {ConfirmationSheet} from './ConfirmationSheet';

const CONSEQUENCES: Record<Contribution['state'], string> = {
  pending_local: 'We’ll stop trying to send it.',
  sent: 'It is being sent right now and may still arrive.',
  accepted: 'It leaves this list only. The community pin stays public.',
  rejected: 'It was never published, so this is the only copy.',
};

export interface ContributionSheetProps {
  contribution: Contribution;
  isOpen: boolean;
  onClose: () => void;
}

export function DeleteContributionSheet({
  contribution,
  isOpen,
  onClose,
}: ContributionSheetProps): ReactElement {
  // A retry can publish the contribution while this sheet is open.
  const {state} =
    useContributions().data?.find(({id}) => id === contribution.id) ??
    contribution;
  const removal = useServiceMutation(removeContribution, {
    onError: showSaveErrorToast,
    onSettled: onClose,
  });
  return (
    <ConfirmationSheet
      isOpen={isOpen}
      title="Delete this contribution?"
      message={`${CONSEQUENCES[state]} Your own entrance and note are not affected.`}
      cancelLabel="Keep"
      confirmLabel="Delete"
      isDestructive
      isConfirming={removal.isPending}
      onCancel={onClose}
      onConfirm={() => removal.mutate(contribution.id)}
    />
  );
}
