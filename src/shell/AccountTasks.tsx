import {useEffect, useRef} from 'react';

import {showToast} from '@/components/showToast';
import {useAppOpenTask} from '@/hooks/useAppOpenTask';
import {useContributionRetries} from '@/hooks/useContributionRetries';
import {useSettings} from '@/hooks/useSettings';
import {maintainSession} from '@/services/account/accountService';

/** Announces an expiry once, when it happens. Settings keeps the lasting notice. */
function useSessionExpiryToast(): void {
  const isExpired = useSettings().expiredSession !== null;
  const wasExpired = useRef(isExpired);
  useEffect(() => {
    if (isExpired && !wasExpired.current) {
      showToast('You were signed out. Your places are still on this phone.');
    }
    wasExpired.current = isExpired;
  }, [isExpired]);
}

/** The background work of the session and the contribution queue. */
export function AccountTasks(): null {
  useAppOpenTask(maintainSession);
  useContributionRetries();
  useSessionExpiryToast();
  return null;
}
