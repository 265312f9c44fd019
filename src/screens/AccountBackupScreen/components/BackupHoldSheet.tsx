import type {ReactElement} from 'react';

import {AppText} from '@/components/AppText';
import {describeHold} from '@/components/backup/backupMessages';
import {LabeledButton} from '@/components/LabeledButton';
import {ScreenFooter} from '@/components/ScreenFooter';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {ModalSheet} from '@/modals/ModalSheet';
import {MAX_SNAPSHOT_COUNT} from '@/models/backupLimits';
import type {BackupHold} from '@/models/backupSnapshot';

interface BackupHoldSheetProps {
  isOpen: boolean;
  hold: BackupHold;
  onClose: () => void;
  onRestore: () => void;
  onAccept: (hold: BackupHold) => void;
}

export function BackupHoldSheet({
  isOpen,
  hold,
  onClose,
  onRestore,
  onAccept,
}: BackupHoldSheetProps): ReactElement {
  return (
    <ModalSheet
      isOpen={isOpen}
      title="Restore before backing up?"
      onClose={onClose}>
      <ScreenScrollView contentContainerClassName="gap-3 pb-3">
        <AppText>{describeHold(hold)}</AppText>
        <AppText color="textSecondary">
          Your account keeps only its {MAX_SNAPSHOT_COUNT} newest backups, so
          backups of this phone will eventually replace it.
        </AppText>
      </ScreenScrollView>
      <ScreenFooter>
        <LabeledButton label="Restore first" onPress={onRestore} />
        <LabeledButton
          label="Back up anyway"
          variant="secondary"
          onPress={() => onAccept(hold)}
        />
      </ScreenFooter>
    </ModalSheet>
  );
}
