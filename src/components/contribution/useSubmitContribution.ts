import type {UseMutationResult} from '@tanstack/react-query';

import {useServiceMutation} from '@/hooks/useServiceMutation';
import type {Contribution, ContributionDraft} from '@/models/contribution';
import {submitContribution} from '@/services/community/contributionQueue';

import {showToast} from '../showToast';
import {describeSubmissionResult} from './contributionText';

/** Shows the result in a toast. The mutation fails only if the draft was not stored. */
export function useSubmitContribution(): UseMutationResult<
  Contribution,
  Error,
  ContributionDraft
> {
  return useServiceMutation(submitContribution, {
    onSuccess: contribution =>
      showToast(describeSubmissionResult(contribution)),
  });
}
