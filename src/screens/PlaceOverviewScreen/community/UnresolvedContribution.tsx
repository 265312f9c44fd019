import type {ReactElement} from 'react';
import {useDebounce} from 'use-debounce';

import {ContributionCard} from '@/components/contribution/ContributionCard';
import {useContributionActions} from '@/components/contribution/useContributionActions';
import {useUnresolvedContributions} from '@/hooks/useContributions';

// Most contributions are accepted sooner, and their card would only flash.
const SENDING_CARD_DELAY_MS = 800;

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
  const [delayedId] = useDebounce(contribution?.id, SENDING_CARD_DELAY_MS);
  const isVisible =
    contribution?.state !== 'sent' || contribution.id === delayedId;
  return (
    <>
      {contribution && isVisible && (
        <ContributionCard contribution={contribution} actions={actions} />
      )}
      {actions.sheets}
    </>
  );
}
