import type {ReactElement} from 'react';

import {BackupProgressBar} from '@/components/backup/BackupProgressBar';
import {LabeledButton} from '@/components/LabeledButton';
import {ScreenFooter} from '@/components/ScreenFooter';
import {ModalSheet} from '@/modals/ModalSheet';
import type {BackupProgress} from '@/models/backupProgress';

interface DownloadSheetProps {
  isOpen: boolean;
  progress: BackupProgress | null;
  onCancel: () => void;
}

export function DownloadSheet({
  isOpen,
  progress,
  onCancel,
}: DownloadSheetProps): ReactElement {
  return (
    <ModalSheet
      isOpen={isOpen}
      title="Opening backup"
      hasCloseButton={false}
      onClose={onCancel}>
      <ScreenFooter className="gap-4">
        <BackupProgressBar operation="snapshotPreview" progress={progress} />
        <LabeledButton label="Cancel" variant="secondary" onPress={onCancel} />
      </ScreenFooter>
    </ModalSheet>
  );
}
