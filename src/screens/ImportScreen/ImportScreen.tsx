import {useState, type ReactElement} from 'react';

import {FAILURE_MESSAGES} from '@/components/backup/backupMessages';
import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenHeader} from '@/components/ScreenHeader';
import {showToast} from '@/components/showToast';
import {useServiceMutation} from '@/hooks/useServiceMutation';
import {isExportFileTooLarge} from '@/models/backupLimits';
import type {PickedFile} from '@/platform/files';
import {pickImportFile} from '@/services/backup/importService';

import {FileSelectionStep} from './components/FileSelectionStep';
import {KeyEntryStep} from './components/KeyEntryStep';

export function ImportScreen(): ReactElement {
  const [file, setFile] = useState<PickedFile | null>(null);
  const pickMutation = useServiceMutation(pickImportFile, {
    onSuccess: pickedFile => setFile(pickedFile ?? file),
    onError: () => showToast('Could not open that file. Try again.'),
  });
  return (
    <ScreenContainer>
      <ScreenHeader title="Import" />
      {file && !isExportFileTooLarge(file.sizeBytes) ? (
        <KeyEntryStep file={file} onPickFile={pickMutation.mutate} />
      ) : (
        <FileSelectionStep
          errorMessage={file ? FAILURE_MESSAGES.fileTooLarge : null}
          isPicking={pickMutation.isPending}
          onPickFile={pickMutation.mutate}
        />
      )}
    </ScreenContainer>
  );
}
