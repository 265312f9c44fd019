import {useNavigation} from '@react-navigation/native';
import {useAtom} from 'jotai';
import {useState} from 'react';

import {backupProgressAtom} from '@/atoms/backupProgressAtom';
import {showToast} from '@/components/showToast';
import {useServiceMutation} from '@/hooks/useServiceMutation';
import type {BackupProgress} from '@/models/backupProgress';
import type {BackupHold} from '@/models/backupSnapshot';
import {ExpectedError} from '@/models/expectedError';
import {runBackup} from '@/services/backup/backupService';

interface ManualBackup {
  /** Also set during an automatic backup. */
  progress: BackupProgress | null;
  isHoldPromptOpen: boolean;
  startBackup: (acceptedHold?: BackupHold) => void;
  closeHoldPrompt: () => void;
}

export function useManualBackup(): ManualBackup {
  const navigation = useNavigation();
  const [progress, onProgress] = useAtom(backupProgressAtom);
  const [isHoldPromptOpen, setIsHoldPromptOpen] = useState(false);
  const backupMutation = useServiceMutation(runBackup, {
    onSuccess: ({status}) => {
      setIsHoldPromptOpen(status === 'held' && navigation.isFocused());
      if (status === 'acknowledged') {
        showToast('Backup complete');
      }
    },
    onError: error => {
      // An expected failure is stored and shown; a storage failure may not be.
      if (!(error instanceof ExpectedError)) {
        showToast('Could not confirm the backup. Try again.');
      }
    },
  });
  return {
    progress,
    isHoldPromptOpen,
    startBackup: acceptedHold => {
      setIsHoldPromptOpen(false);
      backupMutation.mutate({acceptedHold, onProgress});
    },
    closeHoldPrompt: () => setIsHoldPromptOpen(false),
  };
}
