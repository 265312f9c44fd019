import {useIsFocused} from '@react-navigation/native';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import type {SnapshotSummary} from '@/models/backupSnapshot';
import {listSnapshots} from '@/services/backup/snapshotService';

import {useIsOnline} from './useIsOnline';
import {useServiceContext} from './useServiceContext';
import {useSettings} from './useSettings';

/** The account's snapshots, requested each time the screen gains focus or a connection. */
export function useSnapshots({isEnabled = true} = {}): UseQueryResult<
  SnapshotSummary[]
> {
  const context = useServiceContext();
  const {uid, signInId, lastConfirmedBackupAt} = useSettings();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['snapshots', signInId, lastConfirmedBackupAt],
    queryFn: () => listSnapshots(context),
    enabled: isEnabled && isFocused && isOnline && uid !== null,
    gcTime: 0,
    // A backup that finishes meanwhile must not unmount the list and its open sheet.
    placeholderData: (previousSnapshots, previousQuery) =>
      previousQuery?.queryKey[1] === signInId ? previousSnapshots : undefined,
  });
}

/** Keeps `missingSnapshotId` current while the screen is in focus. */
export function useMissingSnapshotCheck(): void {
  useSnapshots({isEnabled: useSettings().lastBackup !== null});
}
