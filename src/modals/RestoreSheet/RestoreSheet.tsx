import {useState, type ReactElement} from 'react';

import {describeFailure} from '@/components/backup/backupMessages';
import {BackupProgressBar} from '@/components/backup/BackupProgressBar';
import {LabeledButton} from '@/components/LabeledButton';
import {ScreenFooter} from '@/components/ScreenFooter';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {StatusBanner} from '@/components/StatusBanner';
import {useSettings} from '@/hooks/useSettings';
import {formatRelativeDateTime} from '@/models/dateFormats';
import type {RestoreMode} from '@/models/restorePlan';
import {formatCount} from '@/models/text';
import type {RestorePreview} from '@/services/backup/restoreService';

import {ConfirmationSheet} from '../ConfirmationSheet';
import {ModalSheet} from '../ModalSheet';
import {
  describeChanges,
  describeLosses,
  describeMerge,
} from './restoreMessages';
import {RestoreModeOptions} from './RestoreModeOptions';
import {useRestoreFlow} from './useRestoreFlow';

const SNAPSHOT_WORDING = {verb: 'Restore', origin: 'Backup', noun: 'backup'};
const FILE_WORDING = {verb: 'Import', origin: 'Export', noun: 'file'};

/**
 * The choice of Merge or Replace, and its confirmation. It opens on mount, so
 * render a new one for each preview.
 */
export function RestoreSheet({
  initialPreview,
}: {
  initialPreview: RestorePreview;
}): ReactElement {
  const {payload, createdAt, snapshot} = initialPreview.source;
  const {verb, origin, noun} = snapshot ? SNAPSHOT_WORDING : FILE_WORDING;
  const {backupEnabled} = useSettings();
  // On a new phone, the user may assume that the old phone's opt-in carries over.
  const successMessage =
    snapshot && !backupEnabled
      ? 'Restore complete. Backup is still off: turn it on in Settings.'
      : `${verb} complete`;
  const flow = useRestoreFlow(initialPreview, successMessage);
  const [isDismissed, setIsDismissed] = useState(false);
  const [mode, setMode] = useState<RestoreMode>('merge');
  const isConfirmationOpen =
    flow.step === 'confirming' || flow.step === 'applying';

  const counts = flow.preview.countsByMode[mode];
  const lossMessage = describeLosses(counts);
  const confirmationProps =
    mode === 'replace'
      ? {
          title: 'Replace all places on this phone?',
          message: `${describeChanges(counts)} Note drafts and Recently deleted are cleared. This cannot be undone.`,
          confirmLabel: 'Replace',
          isDestructive: true,
        }
      : {
          title: `Merge this ${noun}?`,
          message: describeMerge(counts),
          confirmLabel: 'Merge',
        };
  return (
    <>
      <ModalSheet
        isOpen={flow.step === 'choosing' && !isDismissed}
        title={`${verb} ${formatCount(payload.places.length, 'place')}`}
        subtitle={
          createdAt
            ? `${origin} · ${formatRelativeDateTime(createdAt)}`
            : undefined
        }
        onClose={() => setIsDismissed(true)}>
        <ScreenScrollView contentContainerClassName="gap-3 pb-3 pt-2">
          {flow.error && (
            <StatusBanner tone="danger" message={describeFailure(flow.error)} />
          )}
          <RestoreModeOptions
            countsByMode={flow.preview.countsByMode}
            sourceNoun={noun}
            mode={mode}
            onChange={setMode}
          />
        </ScreenScrollView>
        <ScreenFooter>
          <LabeledButton label="Continue" onPress={flow.openConfirmation} />
        </ScreenFooter>
      </ModalSheet>
      <ConfirmationSheet
        isOpen={isConfirmationOpen}
        cancelLabel="Go back"
        isConfirming={flow.step === 'applying'}
        onCancel={flow.closeConfirmation}
        onConfirm={() => flow.applyMode(mode)}
        {...confirmationProps}>
        {lossMessage ? (
          <StatusBanner tone="danger" message={lossMessage} />
        ) : null}
        {flow.step === 'applying' && (
          <BackupProgressBar operation="restore" progress={flow.progress} />
        )}
      </ConfirmationSheet>
    </>
  );
}
