import {noop} from 'es-toolkit';
import {useState, type ReactElement} from 'react';

import {FAILURE_MESSAGES} from '@/components/backup/backupMessages';
import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenHeader} from '@/components/ScreenHeader';
import {StatusBanner} from '@/components/StatusBanner';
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
  });
  const pickErrorBanner = error && (
    <StatusBanner tone="danger" message={describePickError(error)} />
  );
  return (
    <ScreenContainer>
      <ScreenHeader title="Import" />
      {file ? (
        <KeyEntryStep
          file={file}
          pickErrorBanner={pickErrorBanner}
          onPickFile={isPending ? noop : mutate}
        />
      ) : (
        <FileSelectionStep
          pickErrorBanner={pickErrorBanner}
          isPicking={isPending}
          onPickFile={mutate}
        />
      )}
    </ScreenContainer>
  );
}
