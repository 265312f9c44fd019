import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RefreshCwOff from 'lucide-react-native/icons/refresh-cw-off';
import UserCheck from 'lucide-react-native/icons/user-check';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppIcon} from '@/components/AppIcon';
import {AppText} from '@/components/AppText';
import {BACKUP_DISCLOSURE_SENTENCES} from '@/components/backup/backupMessages';

const DISCLOSURE_ROWS = [
  {
    icon: CloudUpload,
    text: 'Your places, entrance pins and notes are copied to Doormark’s server.',
  },
  {icon: UserCheck, text: BACKUP_DISCLOSURE_SENTENCES.privacy},
  {icon: LockOpen, text: BACKUP_DISCLOSURE_SENTENCES.encryption},
  {icon: RefreshCwOff, text: BACKUP_DISCLOSURE_SENTENCES.sync},
];

export function BackupDisclosureList(): ReactElement {
  return (
    <View className="gap-3 py-1">
      {DISCLOSURE_ROWS.map(({icon, text}) => (
        <View key={text} className="flex-row gap-3">
          <AppIcon icon={icon} color="textSecondary" size={20} />
          <AppText variant="caption" className="flex-1">
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}
