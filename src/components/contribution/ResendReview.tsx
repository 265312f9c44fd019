import type {ReactElement} from 'react';

import {useCommunityPin} from '@/hooks/useCommunityPin';
import {usePinRole} from '@/hooks/useContributions';
import {
  createResendDraft,
  type Contribution,
  type ContributionDraft,
} from '@/models/contribution';

import {AppText} from '../AppText';
import {LabeledButton} from '../LabeledButton';
import {ScreenFooter} from '../ScreenFooter';
import {ScreenScrollView} from '../ScreenScrollView';
import {CommunityPinPlaceholder} from './CommunityPinPlaceholder';
import {CommunityPinSummary} from './CommunityPinSummary';

const RESEND_TEXTS = {
  new: {
    explanation:
      'This address has no community pin now. You can share yours as a new entrance.',
    actionLabel: 'Share entrance',
  },
  correction: {
    explanation:
      'This is the community pin now. If yours is better, send it as a correction to replace this one.',
    actionLabel: 'Send correction',
  },
  confirmation: {
    explanation:
      'This is the community pin now. Confirm it only if you know it is right.',
    actionLabel: 'Confirm this pin',
  },
};

const NO_RESEND_EXPLANATIONS = {
  removed: 'The pin has been removed, so there is nothing to confirm.',
  author: 'This is the pin you shared, so there is nothing more to send.',
  confirmer:
    'You already confirmed this pin, so there is nothing more to send.',
};

interface ResendReviewProps {
  contribution: Contribution;
  onResend: (draft: ContributionDraft) => void;
  onDelete: () => void;
}

/** Shows the current pin, so that nobody replaces one unseen. */
export function ResendReview({
  contribution,
  onResend,
  onDelete,
}: ResendReviewProps): ReactElement {
  const {pin, status, refresh} = useCommunityPin(contribution.placeKey);
  const roleQuery = usePinRole(pin?.communityPinId);
  if (status !== 'current') {
    return (
      <ScreenScrollView contentContainerClassName="pb-6 pt-2">
        <CommunityPinPlaceholder status={status} onRetry={refresh} />
      </ScreenScrollView>
    );
  }
  const draft = createResendDraft(contribution, pin);
  const blockingRole = draft?.kind === 'confirmation' ? roleQuery.data : null;
  const canResend = draft !== null && !blockingRole;
  return (
    <>
      <ScreenScrollView contentContainerClassName="gap-3 pt-2">
        {pin && (
          <CommunityPinSummary
            pin={pin}
            referencePoint={{
              name:
                contribution.kind === 'confirmation'
                  ? 'the earlier pin'
                  : 'yours',
              coordinates: contribution,
            }}
          />
        )}
        <AppText color="textSecondary">
          {canResend
            ? RESEND_TEXTS[draft.kind].explanation
            : NO_RESEND_EXPLANATIONS[blockingRole ?? 'removed']}
        </AppText>
      </ScreenScrollView>
      <ScreenFooter>
        {canResend ? (
          <LabeledButton
            label={RESEND_TEXTS[draft.kind].actionLabel}
            onPress={() => onResend(draft)}
          />
        ) : (
          <LabeledButton
            label="Delete this contribution"
            variant="secondary"
            onPress={onDelete}
          />
        )}
      </ScreenFooter>
    </>
  );
}
