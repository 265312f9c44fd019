import type {ReactElement} from 'react';

import {ResendReview} from '@/components/contribution/ResendReview';
import {useSubmitContribution} from '@/components/contribution/useSubmitContribution';
import {showSaveErrorToast} from '@/components/showToast';

import type {ContributionSheetProps} from './DeleteContributionSheet';
import {ModalSheet} from './ModalSheet';

export function ResendContributionSheet({
  contribution,
  isOpen,
  onClose,
}: ContributionSheetProps): ReactElement {
  const submission = useSubmitContribution();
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
      />
    </ModalSheet>
  );
}
