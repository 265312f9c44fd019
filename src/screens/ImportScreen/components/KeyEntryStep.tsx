import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {z} from 'zod';

import {
  describeFailure,
  FAILURE_MESSAGES,
} from '@/components/backup/backupMessages';
import {BackupProgressBar} from '@/components/backup/BackupProgressBar';
import {FileCard} from '@/components/backup/FileCard';
import {LabeledButton} from '@/components/LabeledButton';
import {ScreenFooter} from '@/components/ScreenFooter';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {StatusBanner} from '@/components/StatusBanner';
import {TextAction} from '@/components/TextAction';
import {useProgressMutation} from '@/hooks/useProgressMutation';
import {useScrollIntoView} from '@/hooks/useScrollIntoView';
import {RestoreSheet} from '@/modals/RestoreSheet/RestoreSheet';
import {formatFileSize} from '@/models/backupLimits';
import type {PickedFile} from '@/platform/files';
import {getFailureReason} from '@/services/backup/failureReason';
import {previewImport} from '@/services/backup/importService';

import {RecoveryKeyField} from './RecoveryKeyField';

const keyFormSchema = z.object({
  recoveryKey: z.string().trim().min(1, 'Enter the recovery key.'),
});

interface KeyEntryStepProps {
  file: PickedFile;
  onPickFile: () => void;
}

function isDecryptionFailure(error: unknown): boolean {
  return getFailureReason(error) === 'decryptionFailed';
}

export function KeyEntryStep({
  file,
  onPickFile,
}: KeyEntryStepProps): ReactElement {
  const {control, handleSubmit, setError, clearErrors} = useForm({
    resolver: zodResolver(keyFormSchema),
    defaultValues: {recoveryKey: ''},
  });
  const {scrollViewProps, onTargetLayout} = useScrollIntoView();
  const {mutate, reset, data, error, progress, isPending, submittedAt} =
    useProgressMutation((context, recoveryKey: string, {onProgress}) =>
      previewImport(context, {file, recoveryKey, onProgress}),
    );

  // Another file keeps the typed key, but not the previous file's result.
  useEffect(() => {
    reset();
    clearErrors();
  }, [file, reset, clearErrors]);

  const submitKey = handleSubmit(({recoveryKey}) =>
    mutate(recoveryKey, {
      onError: importError => {
        Keyboard.dismiss();
        if (isDecryptionFailure(importError)) {
          setError('recoveryKey', {message: FAILURE_MESSAGES.decryptionFailed});
        }
      },
    }),
  );
  return (
    <>
      <ScreenScrollView
        contentContainerClassName="gap-4 pt-2"
        {...scrollViewProps}>
        <FileCard
          name={file.name}
          details={formatFileSize(file.sizeBytes)}
          accessory={
            <TextAction
              label="Change"
              accessibilityLabel="Change file"
              onPress={onPickFile}
            />
          }
        />
        <RecoveryKeyField
          control={control}
          onSubmit={submitKey}
          onLayout={onTargetLayout}
        />
        {isDecryptionFailure(error) ? (
          <StatusBanner
            tone="neutral"
            message="Nothing was changed. Each export has its own key. If this is the right one, the file is damaged or is not a Doormark export."
          />
        ) : (
          error && (
            <StatusBanner tone="danger" message={describeFailure(error)} />
          )
        )}
      </ScreenScrollView>
      <ScreenFooter>
        {isPending ? (
          <BackupProgressBar operation="importPreview" progress={progress} />
        ) : (
          <LabeledButton label="Unlock file" onPress={submitKey} />
        )}
      </ScreenFooter>
      {data && <RestoreSheet key={submittedAt} initialPreview={data} />}
    </>
  );
}
