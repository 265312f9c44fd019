import {useNavigation} from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import History from 'lucide-react-native/icons/history';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {BACKUP_DISCLOSURE} from '@/components/backup/backupMessages';
import {ListRow} from '@/components/ListRow';
import {showSaveErrorToast, showToast} from '@/components/showToast';
import {useServiceMutation} from '@/hooks/useServiceMutation';
import {useSettings} from '@/hooks/useSettings';
import {useMissingSnapshotCheck} from '@/hooks/useSnapshots';
import {MAX_SNAPSHOT_COUNT} from '@/models/backupLimits';
import {setBackupEnabled} from '@/services/backup/backupService';

import {BackupHoldSheet} from './BackupHoldSheet';
import {BackupProblemBanners} from './BackupProblemBanners';
import {EnableBackupSheet} from './EnableBackupSheet';
import {LastBackupCard} from './LastBackupCard';
import {SwitchIndicator} from './SwitchIndicator';
import {useManualBackup} from '../useManualBackup';

export function BackupSection(): ReactElement {
  const navigation = useNavigation();
  const {backupEnabled, backupHold} = useSettings();
  const {progress, isHoldPromptOpen, startBackup, closeHoldPrompt} =
    useManualBackup();
  const [isEnableSheetOpen, setIsEnableSheetOpen] = useState(false);
  const disableMutation = useServiceMutation(setBackupEnabled, {
    onSuccess: () => showToast('Backup is off. Earlier backups are kept.'),
    onError: showSaveErrorToast,
  });
  useMissingSnapshotCheck();

  const openEnableSheet = (): void => setIsEnableSheetOpen(true);

  function openRestore(): void {
    closeHoldPrompt();
    navigation.navigate('Restore');
  }

  return (
    <View className="gap-3">
      <LastBackupCard
        progress={progress}
        onBackUp={backupEnabled ? startBackup : openEnableSheet}
      />
      {!progress && (
        <BackupProblemBanners
          actionsByKind={{held: {label: 'Restore', onPress: openRestore}}}
        />
      )}
      <View>
        <ListRow
          role="switch"
          aria-checked={backupEnabled}
          icon={CloudUpload}
          title="Account backup"
          subtitle="At most once a day, after a change"
          accessory={<SwitchIndicator isOn={backupEnabled} />}
          onPress={
            backupEnabled
              ? () => disableMutation.mutate(false)
              : openEnableSheet
          }
        />
        <ListRow
          icon={History}
          title="Restore"
          subtitle={`From your last ${MAX_SNAPSHOT_COUNT} backups`}
          onPress={openRestore}
        />
      </View>
      <AppText variant="caption" color="textSecondary" className="pt-1">
        {BACKUP_DISCLOSURE}
      </AppText>
      <EnableBackupSheet
        isOpen={isEnableSheetOpen}
        onClose={() => setIsEnableSheetOpen(false)}
        onBackUp={startBackup}
        onRestore={openRestore}
      />
      {backupHold && (
        <BackupHoldSheet
          isOpen={isHoldPromptOpen}
          hold={backupHold}
          onClose={closeHoldPrompt}
          onRestore={openRestore}
          onAccept={startBackup}
        />
      )}
    </View>
  );
}
