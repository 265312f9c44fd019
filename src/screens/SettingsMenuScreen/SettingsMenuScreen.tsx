import {useNavigation} from '@react-navigation/native';
import {compact, partition} from 'es-toolkit';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileDown from 'lucide-react-native/icons/file-down';
import FileLock from 'lucide-react-native/icons/file-lock';
import MapIcon from 'lucide-react-native/icons/map';
import Shield from 'lucide-react-native/icons/shield';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import {useState, type ReactElement} from 'react';

import {AppText} from '@/components/AppText';
import {ListRow} from '@/components/ListRow';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {SectionHeading} from '@/components/SectionHeading';
import {ReadErrorBanner} from '@/components/StorageErrorBanner';
import {TabScreenContainer} from '@/components/TabScreenContainer';
import {TabScreenTitle} from '@/components/TabScreenTitle';
import {useUnresolvedContributions} from '@/hooks/useContributions';
import {usePlaceCount} from '@/hooks/usePlaces';
import {useServiceContext} from '@/hooks/useServiceContext';
import {useSettings} from '@/hooks/useSettings';
import {useMissingSnapshotCheck} from '@/hooks/useSnapshots';
import {MapAppSheet} from '@/modals/MapAppSheet';
import {isQueued, type Contribution} from '@/models/contribution';
import {MAP_APP_NAMES} from '@/models/mapApps';
import type {Settings} from '@/models/settings';

import {ProtectionStatusCard} from './components/ProtectionStatusCard';

function describeAccount({
  uid,
  backupEnabled,
  expiredSession,
}: Settings): string {
  if (uid === null) {
    return expiredSession ? 'You were signed out' : 'Not signed in';
  }
  return backupEnabled ? 'Signed in, backup is on' : 'Signed in, backup is off';
}

function describeContributions(unresolved: Contribution[]): string {
  const [queued, rejected] = partition(unresolved, isQueued);
  return compact([
    queued.length > 0 && `${queued.length} waiting to send`,
    rejected.length > 0 && `${rejected.length} not accepted`,
  ]).join(', ');
}

export function SettingsMenuScreen(): ReactElement {
  const navigation = useNavigation();
  const {appVersion} = useServiceContext().platform.configuration;
  const settings = useSettings();
  const placeCountQuery = usePlaceCount();
  const contributionsQuery = useUnresolvedContributions();
  const [isMapAppSheetOpen, setIsMapAppSheetOpen] = useState(false);
  useMissingSnapshotCheck();

  return (
    <TabScreenContainer>
      <TabScreenTitle title="Settings" />
      {/* The rows wait for the card, which would otherwise push them down. */}
      {!placeCountQuery.isPending && (
        <ScreenScrollView>
          {placeCountQuery.isError ? (
            <ReadErrorBanner onRetry={placeCountQuery.refetch} />
          ) : (
            <ProtectionStatusCard
              placeCount={placeCountQuery.data}
              onPress={() => navigation.navigate('AccountBackup')}
            />
          )}
          <SectionHeading title="Your data" />
          <ListRow
            icon={CloudUpload}
            title="Account & Backup"
            subtitle={describeAccount(settings)}
            onPress={() => navigation.navigate('AccountBackup')}
          />
          <ListRow
            icon={FileLock}
            title="Export encrypted file"
            onPress={() => navigation.navigate('Export')}
          />
          <ListRow
            icon={FileDown}
            title="Import from a file"
            onPress={() => navigation.navigate('Import')}
          />
          <ListRow
            icon={Trash2}
            title="Recently deleted"
            onPress={() => navigation.navigate('RecentlyDeleted')}
          />
          <ListRow
            icon={Users}
            title="My contributions"
            subtitle={describeContributions(contributionsQuery.data ?? [])}
            onPress={() => navigation.navigate('MyContributions')}
          />
          <SectionHeading title="App" />
          <ListRow
            icon={MapIcon}
            title="Open coordinates in"
            subtitle={
              settings.mapApp
                ? MAP_APP_NAMES[settings.mapApp]
                : 'Not chosen yet'
            }
            onPress={() => setIsMapAppSheetOpen(true)}
          />
          <ListRow
            icon={Shield}
            title="Safety and privacy"
            onPress={() => navigation.navigate('SafetyPrivacy')}
          />
          <AppText variant="caption" color="textSecondary" className="pt-4">
            Doormark {appVersion}
          </AppText>
        </ScreenScrollView>
      )}
      <MapAppSheet
        isOpen={isMapAppSheetOpen}
        onClose={() => setIsMapAppSheetOpen(false)}
      />
    </TabScreenContainer>
  );
}
