import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type {ComponentProps, ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {BackupProgressBar} from '@/components/backup/BackupProgressBar';
import {IconTile} from '@/components/IconTile';
import {LabeledButton} from '@/components/LabeledButton';
import {useSettings} from '@/hooks/useSettings';
import {
  hasChangesSinceBackup,
  isLastSnapshotMissing,
} from '@/models/backupPolicy';
import type {BackupProgress} from '@/models/backupProgress';
import {formatRelativeDateTime} from '@/models/dateFormats';
import type {Settings} from '@/models/settings';

interface LastBackupCardProps {
  progress: BackupProgress | null;
  onBackUp: () => void;
}

function describeLastBackup(
  settings: Settings,
): ComponentProps<typeof IconTile> & {caption?: string} {
  if (!settings.lastConfirmedBackupAt || isLastSnapshotMissing(settings)) {
    return {icon: CloudAlert, tone: 'warning'};
  }
  return hasChangesSinceBackup(settings)
    ? {
        icon: CloudUpload,
        tone: 'personal',
        caption: 'Changes not backed up yet',
      }
    : {icon: CloudCheck, tone: 'success', caption: 'No changes since then'};
}

export function LastBackupCard({
  progress,
  onBackUp,
}: LastBackupCardProps): ReactElement {
  const settings = useSettings();
  const {caption, ...tileProps} = describeLastBackup(settings);
  return (
    <View className="gap-4 rounded-card bg-surfaceMuted p-4">
      <View className="flex-row items-center gap-3">
        <IconTile {...tileProps} />
        <View className="flex-1">
          <AppText variant="caption" color="textSecondary">
            {'Last confirmed backup:\n'}
            <AppText variant="headline">
              {settings.lastConfirmedBackupAt
                ? formatRelativeDateTime(settings.lastConfirmedBackupAt)
                : 'Never'}
            </AppText>
          </AppText>
          {caption ? (
            <AppText variant="caption" color="textSecondary">
              {caption}
            </AppText>
          ) : null}
        </View>
      </View>
      {progress ? (
        <BackupProgressBar operation="backup" progress={progress} />
      ) : (
        <LabeledButton label="Back up now" onPress={onBackUp} />
      )}
    </View>
  );
}
