import Cloud from 'lucide-react-native/icons/cloud';
import type {ReactElement} from 'react';

import {AppText} from '@/components/AppText';
import {describeFailure} from '@/components/backup/backupMessages';
import {ListRow} from '@/components/ListRow';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {StatusBanner} from '@/components/StatusBanner';
import {useProgressMutation} from '@/hooks/useProgressMutation';
import {useSettings} from '@/hooks/useSettings';
import {RestoreSheet} from '@/modals/RestoreSheet/RestoreSheet';
import {isOwnSnapshot} from '@/models/backupPolicy';
import type {SnapshotSummary} from '@/models/backupSnapshot';
import {formatRelativeDateTime} from '@/models/dateFormats';
import {formatCount} from '@/models/text';
import {previewSnapshot} from '@/services/backup/snapshotService';

import {DownloadSheet} from './DownloadSheet';

interface SnapshotListProps {
  snapshots: SnapshotSummary[];
  /** Called after a failed download, whose snapshot may have been evicted. */
  onRefresh: () => void;
}

export function SnapshotList({
  snapshots,
  onRefresh,
}: SnapshotListProps): ReactElement {
  const settings = useSettings();
  const previewMutation = useProgressMutation(
    (context, snapshotId: string, controls) =>
      previewSnapshot(context, {snapshotId, ...controls}),
  );
  return (
    <ScreenScrollView>
      {snapshots.map(snapshot => (
        <ListRow
          key={snapshot.id}
          icon={Cloud}
          title={formatRelativeDateTime(snapshot.createdAt)}
          subtitle={`${formatCount(snapshot.placeCount, 'place')}${isOwnSnapshot(settings, snapshot) ? ' · This phone' : ''}`}
          onPress={() =>
            previewMutation.mutate(snapshot.id, {onError: () => onRefresh()})
          }
        />
      ))}
      {previewMutation.isError && (
        <StatusBanner
          tone="danger"
          message={describeFailure(previewMutation.error)}
          className="mt-4"
        />
      )}
      <AppText variant="caption" color="textSecondary" className="pt-4">
        Choose a backup to see what it would change. Restoring copies it once;
        phones do not stay in sync.
      </AppText>
      <DownloadSheet
        isOpen={previewMutation.isPending}
        progress={previewMutation.progress}
        onCancel={previewMutation.cancel}
      />
      {previewMutation.isSuccess && (
        <RestoreSheet
          key={previewMutation.submittedAt}
          initialPreview={previewMutation.data}
        />
      )}
    </ScreenScrollView>
  );
}
