import FileLock from 'lucide-react-native/icons/file-lock';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import KeyRound from 'lucide-react-native/icons/key-round';
import type {ReactElement} from 'react';

import {InfoRow} from '@/components/InfoRow';
import {LabeledButton} from '@/components/LabeledButton';
import {PageHeading} from '@/components/PageHeading';
import {ScreenFooter} from '@/components/ScreenFooter';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {StatusBanner} from '@/components/StatusBanner';
import {RECOVERY_KEY_LENGTH} from '@/models/recoveryKey';

interface FileSelectionStepProps {
  /** Why the last chosen file cannot be imported. */
  errorMessage: string | null;
  isPicking: boolean;
  onPickFile: () => void;
}

export function FileSelectionStep({
  errorMessage,
  isPicking,
  onPickFile,
}: FileSelectionStepProps): ReactElement {
  return (
    <>
      <ScreenScrollView contentContainerClassName="gap-5 pt-3">
        {errorMessage ? (
          <StatusBanner tone="danger" message={errorMessage} />
        ) : null}
        <PageHeading
          title="Choose your export"
          description="Nothing on this phone changes until you confirm. You need two things:"
        />
        <InfoRow
          icon={FileLock}
          title="The export file"
          description="Its name starts with “doormark”, unless you renamed it."
        />
        <InfoRow
          icon={KeyRound}
          title="Its recovery key"
          description={`The ${RECOVERY_KEY_LENGTH} characters you saved when you made that file.`}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <LabeledButton
          label="Choose file"
          icon={FolderOpen}
          isLoading={isPicking}
          onPress={onPickFile}
        />
      </ScreenFooter>
    </>
  );
}
