import {useSetAtom} from 'jotai';
import {useEffect} from 'react';

import {backupProgressAtom} from '@/atoms/backupProgressAtom';
import {useAppOpenTask} from '@/hooks/useAppOpenTask';
import {useServiceContext} from '@/hooks/useServiceContext';
import {useServiceMutation} from '@/hooks/useServiceMutation';
import {useSettings} from '@/hooks/useSettings';
import {
  cancelBackup,
  runAutomaticBackup,
} from '@/services/backup/backupService';
import {deleteTemporaryFiles} from '@/services/backup/exportService';

export function BackupTasks(): null {
  const context = useServiceContext();
  const {backupEnabled} = useSettings();
  const onProgress = useSetAtom(backupProgressAtom);
  const {mutate: removeTemporaryFiles} =
    useServiceMutation(deleteTemporaryFiles);

  useAppOpenTask(() => runAutomaticBackup(context, {onProgress}));

  // At launch only: after a share, the receiving app may still be reading the file.
  useEffect(() => removeTemporaryFiles(), [removeTemporaryFiles]);

  // Covers the switch and every kind of sign-out.
  useEffect(() => {
    if (!backupEnabled) {
      cancelBackup(context);
    }
  }, [backupEnabled, context]);

  return null;
}
