import {useNavigation} from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {describeFailure} from '@/components/backup/backupMessages';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useSettings} from '@/hooks/useSettings';
import {useSnapshots} from '@/hooks/useSnapshots';

import {RestoreEmptyState} from './RestoreEmptyState';
import {SnapshotList} from './SnapshotList';
import {SnapshotSkeleton} from './SnapshotSkeleton';

export function RestoreContent(): ReactElement {
  const navigation = useNavigation();
  const {uid, email} = useSettings();
  const isOnline = useIsOnline();
  const {data: snapshots, error, refetch} = useSnapshots();

  if (uid === null) {
    return (
      <RestoreEmptyState
        icon={CloudDownload}
        tone="personal"
        title="Sign in to restore"
        message="Use the email you backed up with. If you have an export file and its key, you need no account."
        action={{
          label: 'Sign in',
          onPress: () => navigation.navigate('SignIn'),
        }}
      />
    );
  }
  if (snapshots?.length) {
    return <SnapshotList snapshots={snapshots} onRefresh={refetch} />;
  }
  if (!isOnline) {
    return (
      <RestoreEmptyState
        icon={WifiOff}
        tone="neutral"
        title="Restore needs a connection"
        message="Your backups appear here as soon as you are back online."
      />
    );
  }
  if (error) {
    return (
      <RestoreEmptyState
        icon={CloudAlert}
        tone="danger"
        title="Could not load your backups"
        message={describeFailure(error)}
        action={{label: 'Try again', onPress: refetch}}
      />
    );
  }
  if (snapshots) {
    return (
      <RestoreEmptyState
        icon={Cloud}
        tone="neutral"
        title="No backups yet"
        message={`Nothing has been backed up to ${email}. If you used another email, sign out and sign in with that one.`}
      />
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading your backups"
      className="px-gutter">
      <SnapshotSkeleton />
      <SnapshotSkeleton />
      <SnapshotSkeleton />
    </View>
  );
}
