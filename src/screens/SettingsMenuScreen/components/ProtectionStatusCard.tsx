import Bookmark from 'lucide-react-native/icons/bookmark';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileLock from 'lucide-react-native/icons/file-lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactElement} from 'react';
import {match} from 'ts-pattern';

import {describeBackupProblem} from '@/components/backup/backupMessages';
import {InfoRow, type InfoRowProps} from '@/components/InfoRow';
import {PressableSurface} from '@/components/PressableSurface';
import {useIsTextLarge} from '@/hooks/useIsTextLarge';
import {useSettings} from '@/hooks/useSettings';
import {formatDateTime} from '@/models/dateFormats';
import {getProtectionStatus} from '@/models/protectionStatus';
import type {Settings} from '@/models/settings';
import {formatCount} from '@/models/text';

interface ProtectionStatusCardProps {
  placeCount: number;
  onPress: () => void;
}

function describeProtection(
  settings: Settings,
  placeCount: number,
): InfoRowProps {
  const placeCountText = formatCount(placeCount, 'place');
  return match(getProtectionStatus(settings, placeCount))
    .returnType<InfoRowProps>()
    .with({kind: 'empty'}, () => ({
      icon: Bookmark,
      title: 'No places on this phone',
      description:
        'Places you save stay here. A backup or export protects them.',
    }))
    .with({kind: 'localOnly'}, () => ({
      icon: Smartphone,
      tone: 'warning',
      title: `${placeCountText}, only on this phone`,
      description: `Without a backup or export, losing the phone or uninstalling loses ${placeCount === 1 ? 'it' : 'them'}.`,
    }))
    .with({kind: 'awaitingFirstBackup'}, () => ({
      icon: CloudUpload,
      tone: 'warning',
      title: 'No backup from this phone yet',
      description: `Changes made here are only on this phone until you ${settings.backupEnabled ? 'back up' : 'turn backup on'}.`,
    }))
    .with({kind: 'backedUp', hasChanges: false}, ({copiedAt}) => ({
      icon: CloudCheck,
      tone: 'success',
      title: `${placeCountText}, backed up`,
      description: `No changes since ${formatDateTime(copiedAt)}.`,
    }))
    .with({kind: 'backedUp'}, ({copiedAt}) => ({
      icon: CloudUpload,
      tone: settings.backupEnabled ? 'personal' : 'warning',
      title: 'Changes not backed up yet',
      description: `Your last backup is from ${formatDateTime(copiedAt)}. ${settings.backupEnabled ? 'Backups run at most once a day.' : 'Backup is off.'}`,
    }))
    .with({kind: 'exported', hasChanges: false}, ({copiedAt}) => ({
      icon: FileLock,
      tone: 'success',
      title: `${placeCountText}, exported`,
      description: `No changes since ${formatDateTime(copiedAt)}. Keep the file and its key off this phone.`,
    }))
    .with({kind: 'exported'}, ({copiedAt}) => ({
      icon: FileLock,
      tone: 'warning',
      title: 'Changes since your export',
      description: `Anything you changed after ${formatDateTime(copiedAt)} is only on this phone.`,
    }))
    .otherwise(problem => ({
      icon: CloudAlert,
      ...describeBackupProblem(problem),
    }));
}

export function ProtectionStatusCard({
  placeCount,
  onPress,
}: ProtectionStatusCardProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const {icon, ...rowProps} = describeProtection(useSettings(), placeCount);
  return (
    <PressableSurface
      accessibilityHint="Opens Account & Backup"
      onPress={onPress}
      className="rounded-card bg-surfaceMuted p-4">
      <InfoRow icon={isTextLarge ? undefined : icon} {...rowProps} />
    </PressableSurface>
  );
}
