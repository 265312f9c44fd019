import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import {
  calculateOverallFraction,
  OPERATION_STAGES,
  type BackupOperation,
  type BackupProgress,
  type BackupStage,
} from '@/models/backupProgress';

import {AppText} from '../AppText';

const STAGE_LABELS: Record<BackupStage, string> = {
  connecting: 'Connecting…',
  reading: 'Reading your places…',
  uploading: 'Uploading…',
  downloading: 'Downloading…',
  encrypting: 'Encrypting…',
  decrypting: 'Decrypting…',
  validating: 'Checking every place…',
  comparing: 'Comparing with this phone…',
  writing: 'Saving places…',
};

// An empty bar would look stalled.
const MIN_BAR_PERCENT = 4;

interface BackupProgressBarProps {
  operation: BackupOperation;
  /** Null until the operation's first report. */
  progress: BackupProgress | null;
}

export function BackupProgressBar({
  operation,
  progress,
}: BackupProgressBarProps): ReactElement {
  const currentProgress = progress ?? {stage: OPERATION_STAGES[operation][0]};
  const label = STAGE_LABELS[currentProgress.stage];
  const percent = Math.floor(
    calculateOverallFraction(operation, currentProgress) * 100,
  );
  useAnnouncement(label);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="min-h-14 justify-center gap-2">
      <View className="flex-row gap-3">
        <AppText variant="label" className="flex-1">
          {label}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {percent}%
        </AppText>
      </View>
      <View className="h-2 overflow-hidden rounded-full bg-border">
        <View
          className="h-full rounded-full bg-primary"
          style={{width: `${Math.max(percent, MIN_BAR_PERCENT)}%`}}
        />
      </View>
    </View>
  );
}
