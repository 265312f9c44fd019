import type {ReactElement} from 'react';

import {ResendReview} from '@/components/contribution/ResendReview';
import {useSubmitContribution} from '@/components/contribution/useSubmitContribution';
import {showSaveErrorToast} from '@/components/showToast';
import {useServiceMutation} from '@/hooks/useServiceMutation';
import {removeContribution} from '@/services/community/contributionQueue';

import type {ContributionSheetProps} from './DeleteContributionSheet';
import {ModalSheet} from './ModalSheet';

export function ResendContributionSheet({
  contribution,
  isOpen,
  onClose,
}: ContributionSheetProps): ReactElement {
  const submission = useSubmitContribution();
  const removal = useServiceMutation(removeContribution);
  return (
    <ModalSheet
      isOpen={isOpen}
      title="The pin has changed"
      subtitle={contribution.addressText}
      onClose={onClose}>
      <ResendReview
        contribution={contribution}
        onResend={draft => {
          onClose();
          submission.mutate(draft, {onError: showSaveErrorToast});
        }}
        onDelete={() => {
          onClose();
          removal.mutate(contribution.id, {onError: showSaveErrorToast});
        }}
      />
    </ModalSheet>
  );
}
