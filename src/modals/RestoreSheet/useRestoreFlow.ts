import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {noop} from 'es-toolkit';
import {useEffect, useState} from 'react';

import {showToast} from '@/components/showToast';
import {useProgressMutation} from '@/hooks/useProgressMutation';
import type {BackupProgress} from '@/models/backupProgress';
import type {RestoreMode} from '@/models/restorePlan';
import {getFailureReason} from '@/services/backup/failureReason';
import {
  applyRestore,
  previewRestore,
  type RestorePreview,
} from '@/services/backup/restoreService';

interface RestoreFlow {
  preview: RestorePreview;
  step: 'choosing' | 'confirming' | 'applying' | 'finished';
  progress: BackupProgress | null;
  error: Error | null;
  openConfirmation: () => void;
  closeConfirmation: () => void;
  applyMode: (mode: RestoreMode) => void;
}

/** Leads from a preview to the restored places on the Saved tab. */
export function useRestoreFlow(
  initialPreview: RestorePreview,
  successMessage: string,
): RestoreFlow {
  const navigation = useNavigation();
  const [preview, setPreview] = useState(initialPreview);
  const [idleStep, setIdleStep] = useState<'choosing' | 'confirming'>(
    'choosing',
  );
  const {mutate, isPending, isSuccess, progress, error} = useProgressMutation(
    async (context, mode: RestoreMode, {onProgress}) => {
      try {
        await applyRestore(context, {preview, mode, onProgress});
      } catch (applyError) {
        setIdleStep('choosing');
        if (getFailureReason(applyError) === 'previewOutdated') {
          setPreview(await previewRestore(context, preview.source, onProgress));
        }
        throw applyError;
      }
    },
  );

  // The transaction would finish without the screen, but its result would go unseen.
  usePreventRemove(isPending, noop);

  useEffect(() => {
    if (isSuccess) {
      navigation.navigate('Tabs', {screen: 'Saved'}, {pop: true});
      showToast(successMessage);
    }
  }, [isSuccess, navigation, successMessage]);

  const unfinishedStep = isPending ? 'applying' : idleStep;
  return {
    preview,
    step: isSuccess ? 'finished' : unfinishedStep,
    progress,
    error,
    openConfirmation: () => setIdleStep('confirming'),
    closeConfirmation: () => setIdleStep('choosing'),
    applyMode: mutate,
  };
}
