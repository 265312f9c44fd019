import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import type {BackupProgress, BackupStage} from '@/models/backupProgress';
import {useThemeColors} from '@/theme/useTheme';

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

export function BackupProgressBar({
  progress: {stage, fraction},
}: {
  progress: BackupProgress;
}): ReactElement {
  const colors = useThemeColors();
  const label = STAGE_LABELS[stage];
  const percent =
    fraction === undefined ? undefined : Math.floor(fraction * 100);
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
        {percent === undefined ? (
          <ActivityIndicator aria-hidden color={colors.personal} />
        ) : (
          <AppText variant="label" color="textSecondary">
            {percent}%
          </AppText>
        )}
      </View>
      <View className="h-2 overflow-hidden rounded-full bg-border">
        <View
          className="h-full rounded-full bg-primary"
          style={{width: `${Math.max(percent ?? 0, MIN_BAR_PERCENT)}%`}}
        />
      </View>
    </View>
  );
}
