import {useEffect} from 'react';

import {isQueued} from '@/models/contribution';
import {sendQueuedContributions} from '@/services/community/contributionQueue';

import {useAppOpenTask} from './useAppOpenTask';
import {useUnresolvedContributions} from './useContributions';
import {useIsOnline} from './useIsOnline';
import {useServiceMutation} from './useServiceMutation';
import {useSettings} from './useSettings';

// A check reads SQLite and sends only the contributions whose wait has ended.
const QUEUE_CHECK_INTERVAL_MS = 5000;

/** Sends the queue at app open, at sign-in, on reconnection and after each backoff. */
export function useContributionRetries(): void {
  const isOnline = useIsOnline();
  const {uid} = useSettings();
  const hasQueuedContribution =
    useUnresolvedContributions().data?.some(isQueued);
  const {mutate: sendQueue} = useServiceMutation(sendQueuedContributions);

  useAppOpenTask(context =>
    sendQueuedContributions(context, {skipBackoff: true}),
  );

  useEffect(() => {
    if (isOnline && uid !== null) {
      sendQueue({skipBackoff: true});
    }
  }, [isOnline, uid, sendQueue]);

  useEffect(() => {
    if (!isOnline || !hasQueuedContribution) {
      return;
    }
    const timer = setInterval(
      () => sendQueue({skipBackoff: false}),
      QUEUE_CHECK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isOnline, hasQueuedContribution, sendQueue]);
}
