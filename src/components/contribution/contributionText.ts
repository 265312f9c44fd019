import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Send from 'lucide-react-native/icons/send';
import {match, P} from 'ts-pattern';

import {
  hasConflict,
  type Contribution,
  type ContributionKind,
} from '@/models/contribution';
import {formatDateTime} from '@/models/dateFormats';

import type {Tone} from '../tones';

interface ContributionStatus {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  explanation?: string;
}

const ACCEPTANCE_MESSAGES: Record<ContributionKind, string> = {
  new: 'Entrance shared. Thank you!',
  correction: 'Correction sent. Thank you!',
  confirmation: 'Entrance confirmed. Thank you!',
};

const DAILY_LIMIT_MESSAGE =
  'You’ve reached the limit of 20 contributions a day.';
const DEFAULT_REJECTION_REASON = 'The server refused this contribution.';

export function describeContributionStatus(
  contribution: Contribution,
): ContributionStatus {
  return match<Contribution, ContributionStatus>(contribution)
    .with({state: 'accepted'}, () => ({
      label: 'Accepted',
      icon: CircleCheck,
      tone: 'success',
    }))
    .with({state: 'rejected'}, ({error}) => ({
      label: 'Rejected',
      icon: CircleAlert,
      tone: 'danger',
      explanation: error ?? DEFAULT_REJECTION_REASON,
    }))
    .with(
      {errorCode: 'daily_limit_reached', nextAttemptAt: P.string.select()},
      nextAttemptAt => ({
        label: 'Pending',
        icon: Clock,
        tone: 'warning',
        explanation: `${DAILY_LIMIT_MESSAGE} This one will be sent after ${formatDateTime(nextAttemptAt)}.`,
      }),
    )
    .otherwise(({state}) => ({
      ...(state === 'sent'
        ? {label: 'Sending', icon: Send}
        : {label: 'Pending', icon: Clock}),
      tone: 'warning',
      explanation: 'Kept on this phone. We’ll keep trying to send it.',
    }));
}

/** The toast for the result of a contribution's first attempt. */
export function describeSubmissionResult(contribution: Contribution): string {
  return match(contribution)
    .with({state: 'accepted'}, ({kind}) => ACCEPTANCE_MESSAGES[kind])
    .when(hasConflict, () => 'The pin has changed. Review and resend yours.')
    .with(
      {state: 'rejected'},
      ({error}) => `Not accepted. ${error ?? DEFAULT_REJECTION_REASON}`,
    )
    .with(
      {errorCode: 'daily_limit_reached'},
      () => `${DAILY_LIMIT_MESSAGE} We’ll send this one later.`,
    )
    .with(
      {errorCode: 'not_authenticated'},
      () => 'You were signed out. Sign in again and we’ll send this.',
    )
    .otherwise(() => 'Not sent yet. We’ll keep trying.');
}
