import {useNavigation} from '@react-navigation/native';
import FileLock from 'lucide-react-native/icons/file-lock';
import type {ReactElement} from 'react';

import {describeFailure} from '@/components/backup/backupMessages';
import {CenteredNotice} from '@/components/backup/CenteredNotice';
import {LabeledButton} from '@/components/LabeledButton';
import {MAX_EXPORT_FILE_SIZE_MEGABYTES} from '@/models/backupLimits';
import {getFailureReason} from '@/services/backup/failureReason';

const SIZE_MESSAGE = `An export holds up to ${MAX_EXPORT_FILE_SIZE_MEGABYTES} MB. Delete places you no longer need, or shorten long notes.`;

interface ExportFailureProps {
  error: Error;
  onRetry: () => void;
}

export function ExportFailure({
  error,
  onRetry,
}: ExportFailureProps): ReactElement {
  const navigation = useNavigation();
  const isTooLarge = getFailureReason(error) === 'fileTooLarge';
  return (
    <CenteredNotice
      icon={FileLock}
      tone="danger"
      title="Could not create the export"
      message={isTooLarge ? SIZE_MESSAGE : describeFailure(error)}>
      {isTooLarge ? (
        <LabeledButton
          label="Open Saved"
          onPress={() =>
            navigation.navigate('Tabs', {screen: 'Saved'}, {pop: true})
          }
        />
      ) : (
        <LabeledButton label="Try again" onPress={onRetry} />
      )}
    </CenteredNotice>
  );
}
