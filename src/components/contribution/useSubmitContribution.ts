import type {UseMutationResult} from '@tanstack/react-query';

import {useServiceMutation} from '@/hooks/useServiceMutation';
import type {Contribution, ContributionDraft} from '@/models/contribution';
import {submitContribution} from '@/services/community/contributionQueue';

import {showToast} from '../showToast';
import {describeSubmissionResult} from './contributionText';

/** Shows the result in a toast. Only a storage error fails the mutation. */
export function useSubmitContribution(): UseMutationResult<
  Contribution | null,
  Error,
  ContributionDraft
> {
  return useServiceMutation(submitContribution, {
    onSuccess: contribution => {
      if (contribution) {
        showToast(describeSubmissionResult(contribution));
      }
    },
  });
}
