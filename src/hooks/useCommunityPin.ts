import {skipToken, useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback, useEffect} from 'react';

import {findCachedPin} from '@/database/communityPinCacheRepository';
import type {CommunityPinCache} from '@/models/communityPin';
import {refreshCommunityPin} from '@/services/community/communityPinService';

import {useLastSettledContributionId} from './useContributions';
import {useIsOnline} from './useIsOnline';
import {useServiceContext} from './useServiceContext';
import {useSettings} from './useSettings';

const FAILED_REFRESH_INTERVAL_MS = 30_000;

export interface CommunityPinState {
  /** The cached pin. */
  pin: CommunityPinCache | null;
  /** Only with `current` does a null `pin` mean that the address has none. */
  status: 'loading' | 'current' | 'failed' | 'offline';
  refresh: () => Promise<void>;
}

function getRefreshQueryKey(providerRef: string | null): unknown[] {
  return ['communityPinRefresh', providerRef];
}

/** Reads the cached pin at once, and refreshes the cache in the background. */
export function useCommunityPin(providerRef: string | null): CommunityPinState {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const {dataRevision} = useSettings();
  const contributionIdQuery = useLastSettledContributionId(providerRef);

  const cacheQuery = useQuery({
    queryKey: ['communityPinCache', providerRef],
    queryFn: providerRef
      ? () => findCachedPin(context.database, providerRef)
      : skipToken,
  });
  const refreshQuery = useQuery({
    // A response from before a contribution was accepted or rejected is not `current`.
    queryKey: [...getRefreshQueryKey(providerRef), contributionIdQuery.data],
    // It takes no abort signal, so the pin is cached even if the screen closes.
    queryFn: providerRef
      ? () => refreshCommunityPin(context, providerRef).then(() => null)
      : skipToken,
    enabled: isOnline && !contributionIdQuery.isPending,
    // The components of one screen share a request; reopening the screen sends another.
    refetchOnMount: false,
    gcTime: 0,
    refetchInterval: ({state}) =>
      state.status === 'error' && FAILED_REFRESH_INTERVAL_MS,
  });

  // Saving a place retries a failed refresh, so that its pin is available offline.
  useEffect(() => {
    queryClient.refetchQueries({
      queryKey: getRefreshQueryKey(providerRef),
      predicate: ({state}) => state.status === 'error',
      fetchStatus: 'idle',
    });
  }, [dataRevision, providerRef, queryClient]);

  const refresh = useCallback(async () => {
    const queryKey = getRefreshQueryKey(providerRef);
    // A request in flight may predate the change that prompted this call.
    await queryClient.cancelQueries({queryKey});
    await queryClient.refetchQueries({queryKey});
  }, [providerRef, queryClient]);

  function getStatus(): CommunityPinState['status'] {
    if (!providerRef) {
      return 'current';
    }
    if (cacheQuery.isPending) {
      return 'loading';
    }
    if (!isOnline) {
      return 'offline';
    }
    if (cacheQuery.isError || refreshQuery.isError) {
      return 'failed';
    }
    return refreshQuery.isPending ? 'loading' : 'current';
  }

  return {pin: cacheQuery.data ?? null, status: getStatus(), refresh};
}
