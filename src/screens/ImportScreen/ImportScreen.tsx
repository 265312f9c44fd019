import {noop} from 'es-toolkit';
import {useState, type ReactElement} from 'react';

import {FAILURE_MESSAGES} from '@/components/backup/backupMessages';
import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenHeader} from '@/components/ScreenHeader';
import {showToast} from '@/components/showToast';
import {useServiceMutation} from '@/hooks/useServiceMutation';
import type {PickedFile} from '@/platform/files';
import {getFailureReason} from '@/services/backup/failureReason';
import {pickImportFile} from '@/services/backup/importService';

import {FileSelectionStep} from './components/FileSelectionStep';
import {KeyEntryStep} from './components/KeyEntryStep';

function describePickError(error: Error): string {
  return getFailureReason(error) === 'fileTooLarge'
    ? FAILURE_MESSAGES.fileTooLarge
    : 'Could not open that file. If it is in a cloud drive, download it and try again.';
}

export function ImportScreen(): ReactElement {
  const [file, setFile] = useState<PickedFile | null>(null);
  const {mutate, error, isPending} = useServiceMutation(pickImportFile, {
    onSuccess: pickedFile => setFile(pickedFile ?? file),
    // Beside the previous file, a banner would seem to describe that one.
    onError: pickError => file && showToast(describePickError(pickError)),
  });
  return (
    <ScreenContainer>
      <ScreenHeader title="Import" />
      {file ? (
        <KeyEntryStep file={file} onPickFile={isPending ? noop : mutate} />
      ) : (
        <FileSelectionStep
          errorMessage={error && describePickError(error)}
          isPicking={isPending}
          onPickFile={mutate}
        />
      )}
    </ScreenContainer>
  );
}
