import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {
  findLastSettledContributionId,
  listContributions,
  listUnresolvedContributions,
} from '@/database/contributionRepository';
import {findPinRole} from '@/database/pinRoleRepository';
import type {PinRole} from '@/models/communityPin';
import type {Contribution} from '@/models/contribution';

import {useServiceContext} from './useServiceContext';
import {useSettings} from './useSettings';

/** The signed-in account's contributions, newest first. */
export function useContributions(): UseQueryResult<Contribution[]> {
  const {database} = useServiceContext();
  const {uid} = useSettings();
  return useQuery({
    queryKey: ['contributions', uid, 'all'],
    queryFn: () => (uid ? listContributions(database, uid) : []),
  });
}

/** The signed-in account's queued and rejected contributions. */
export function useUnresolvedContributions(): UseQueryResult<Contribution[]> {
  const {database} = useServiceContext();
  const {uid} = useSettings();
  return useQuery({
    queryKey: ['contributions', uid, 'unresolved'],
    queryFn: () => (uid ? listUnresolvedContributions(database, uid) : []),
  });
}

export function useLastSettledContributionId(
  placeKey: string | null,
): UseQueryResult<string | null> {
  const {database} = useServiceContext();
  const {uid} = useSettings();
  return useQuery({
    queryKey: ['contributions', uid, 'lastSettled', placeKey],
    queryFn: () =>
      uid && placeKey
        ? findLastSettledContributionId(database, uid, placeKey)
        : null,
  });
}

export function usePinRole(
  communityPinId: string | undefined,
): UseQueryResult<PinRole | null> {
  const {database} = useServiceContext();
  return useQuery({
    queryKey: ['contributions', 'pinRole', communityPinId],
    queryFn: () =>
      communityPinId ? findPinRole(database, communityPinId) : null,
  });
}
