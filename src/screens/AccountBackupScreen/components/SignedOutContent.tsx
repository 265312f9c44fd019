import {useNavigation} from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import History from 'lucide-react-native/icons/history';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';

import {AppText} from '@/components/AppText';
import {BACKUP_DISCLOSURE} from '@/components/backup/backupMessages';
import {InfoRow} from '@/components/InfoRow';
import {LabeledButton} from '@/components/LabeledButton';
import {PageHeading} from '@/components/PageHeading';
import {ScreenFooter} from '@/components/ScreenFooter';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {showSaveErrorToast} from '@/components/showToast';
import {StatusBanner} from '@/components/StatusBanner';
import {useServiceMutation} from '@/hooks/useServiceMutation';
import {MAX_SNAPSHOT_COUNT} from '@/models/backupLimits';
import {saveSettings} from '@/services/settingsService';

import {BackupProblemBanners} from './BackupProblemBanners';

export function SignedOutContent({
  isDeletionUnconfirmed,
}: {
  isDeletionUnconfirmed: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const saveMutation = useServiceMutation(saveSettings, {
    onError: showSaveErrorToast,
  });
  const dismissNotice = (): void => saveMutation.mutate({expiredSession: null});
  return (
    <>
      <ScreenScrollView contentContainerClassName="gap-5 pt-2">
        {isDeletionUnconfirmed && (
          <StatusBanner
            tone="danger"
            title="Your account may still exist"
            message="You were signed out before the deletion was confirmed. Sign in and delete it again."
          />
        )}
        <BackupProblemBanners
          actionsByKind={{stopped: {label: 'Dismiss', onPress: dismissNotice}}}
        />
        <PageHeading
          title="Keep your places if you lose your phone"
          description="An account is optional. You sign in with a code sent to your email."
        />
        <InfoRow
          icon={CloudUpload}
          title="Daily backup"
          description="Off until you turn it on. Signing in uploads none of your places."
        />
        <InfoRow
          icon={History}
          title="Restore on any phone"
          description={`Choose from your last ${MAX_SNAPSHOT_COUNT} backups.`}
        />
        <InfoRow
          icon={Users}
          tone="community"
          title="Share entrances"
          description="Only the ones you choose. Never notes."
        />
        <AppText variant="caption" color="textSecondary">
          {BACKUP_DISCLOSURE}
        </AppText>
      </ScreenScrollView>
      <ScreenFooter>
        <LabeledButton
          label="Sign in"
          onPress={() => navigation.navigate('SignIn')}
        />
      </ScreenFooter>
    </>
  );
}
