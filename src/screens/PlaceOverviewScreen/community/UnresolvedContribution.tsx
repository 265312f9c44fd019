import type {ReactElement} from 'react';

import {ContributionCard} from '@/components/contribution/ContributionCard';
import {CONTRIBUTION_KIND_NAMES} from '@/components/contribution/contributionText';
import {useContributionActions} from '@/components/contribution/useContributionActions';
import {useUnresolvedContributions} from '@/hooks/useContributions';
import {formatRelativeDateTime} from '@/models/dateFormats';

/** The status of the address's queued or rejected contribution, if it has one. */
export function UnresolvedContribution({
  placeKey,
}: {
  placeKey: string;
}): ReactElement {
  const actions = useContributionActions();
  const contribution = useUnresolvedContributions().data?.find(
    candidate => candidate.placeKey === placeKey,
  );
  // The pressed button shows the first attempt, for which a card would only flash.
  const isFirstAttempt =
    contribution?.state === 'sent' && contribution.attemptCount === 1;
  return (
    <>
      {contribution && !isFirstAttempt && (
        <ContributionCard
          contribution={contribution}
          title={`Your ${CONTRIBUTION_KIND_NAMES[contribution.kind].toLowerCase()}`}
          subtitle={formatRelativeDateTime(contribution.createdAt)}
          actions={actions}
        />
      )}
      {actions.sheets}
    </>
  );
}
