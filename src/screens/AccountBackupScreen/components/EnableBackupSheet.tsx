import History from 'lucide-react-native/icons/history';
import type {ReactElement} from 'react';

import {LabeledButton} from '@/components/LabeledButton';
import {ScreenFooter} from '@/components/ScreenFooter';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {showSaveErrorToast} from '@/components/showToast';
import {StatusBanner} from '@/components/StatusBanner';
import {usePlaceCount} from '@/hooks/usePlaces';
import {useServiceMutation} from '@/hooks/useServiceMutation';
import {useSnapshots} from '@/hooks/useSnapshots';
import {ModalSheet} from '@/modals/ModalSheet';
import {formatDateTime} from '@/models/dateFormats';
import {formatCount} from '@/models/text';
import {setBackupEnabled} from '@/services/backup/backupService';

import {BackupDisclosureList} from './BackupDisclosureList';

interface EnableBackupSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** At most one of these is called, after backup has been turned on. */
  onBackUp: () => void;
  onRestore: () => void;
}

export function EnableBackupSheet({
  isOpen,
  onClose,
  onBackUp,
  onRestore,
}: EnableBackupSheetProps): ReactElement {
  const hasPlaces = Boolean(usePlaceCount().data);
  const {data: snapshots, isFetching} = useSnapshots({isEnabled: isOpen});
  const newestSnapshot = snapshots?.[0];
  const enableMutation = useServiceMutation(setBackupEnabled, {
    onSuccess: onClose,
    onError: showSaveErrorToast,
  });

  function enableBackup(onEnabled?: () => void): void {
    enableMutation.mutate(true, {onSuccess: () => onEnabled?.()});
  }

  return (
    <ModalSheet isOpen={isOpen} title="Turn on backup?" onClose={onClose}>
      <ScreenScrollView contentContainerClassName="gap-3 pb-3">
        <BackupDisclosureList />
        {newestSnapshot && (
          <StatusBanner
            tone="personal"
            icon={History}
            message={`This account already has a backup of ${formatCount(newestSnapshot.placeCount, 'place')} from ${formatDateTime(newestSnapshot.createdAt)}.`}
          />
        )}
        {!snapshots && !isFetching && (
          <StatusBanner
            tone="neutral"
            message="Could not check for earlier backups. If there are any from another phone, Doormark asks before it uploads."
          />
        )}
      </ScreenScrollView>
      <ScreenFooter>
        {newestSnapshot && (
          <LabeledButton
            label="Turn on and restore first"
            onPress={() => enableBackup(onRestore)}
          />
        )}
        <LabeledButton
          label={hasPlaces ? 'Turn on and back up' : 'Turn on'}
          variant={newestSnapshot ? 'secondary' : 'primary'}
          isLoading={isFetching || enableMutation.isPending}
          onPress={() => enableBackup(hasPlaces ? onBackUp : undefined)}
        />
      </ScreenFooter>
    </ModalSheet>
  );
}
