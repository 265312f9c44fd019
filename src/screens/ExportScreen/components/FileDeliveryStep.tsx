import {useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type {ComponentProps, ReactElement} from 'react';
import {View} from 'react-native';

import {FileCard} from '@/components/backup/FileCard';
import {LabeledButton} from '@/components/LabeledButton';
import {PageHeading} from '@/components/PageHeading';
import {ScreenFooter} from '@/components/ScreenFooter';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {StatusBanner} from '@/components/StatusBanner';
import {useServiceMutation} from '@/hooks/useServiceMutation';
import {formatFileSize} from '@/models/backupLimits';
import {formatCount} from '@/models/text';
import {
  deliverExport,
  recordExport,
  type PreparedExport,
} from '@/services/backup/exportService';
import {mergeClassNames} from '@/theme/mergeClassNames';

export type DeliveryStatus = 'unsaved' | 'shared' | 'saved';

interface FileDeliveryStepProps {
  preparedExport: PreparedExport;
  status: DeliveryStatus;
  onStatusChange: (status: DeliveryStatus) => void;
}

const STORAGE_ADVICE =
  'Keep the file somewhere other than this phone, such as a cloud drive.';

const HEADINGS = {
  unsaved: {title: 'Save the file', description: STORAGE_ADVICE},
  shared: {
    title: 'Did the file arrive?',
    description:
      'Doormark cannot tell whether the other app kept it. Check before you rely on it.',
  },
  saved: {title: 'Export complete', description: STORAGE_ADVICE},
};

const DELIVERY_OPTIONS = [
  {
    method: 'saveFile',
    label: 'Save to Files',
    icon: Download,
    variant: 'primary',
  },
  {method: 'shareFile', label: 'Share', icon: Share, variant: 'secondary'},
] as const;

const RESULT_BANNERS = {
  completed: {
    tone: 'success',
    icon: CircleCheck,
    message: 'Export saved. You need the file and its key to import it.',
  },
  canceled: {tone: 'warning', message: 'Canceled. That copy was not saved.'},
  failed: {
    tone: 'danger',
    message:
      'Could not save the file. Try again or choose another location. Your key still works.',
  },
} satisfies Record<string, ComponentProps<typeof StatusBanner>>;

export function FileDeliveryStep({
  preparedExport,
  status,
  onStatusChange,
}: FileDeliveryStepProps): ReactElement {
  const navigation = useNavigation();
  const {file, placeCount, sizeBytes} = preparedExport;
  const {mutate, data, variables, isPending, isError} = useServiceMutation(
    deliverExport,
    {
      onSuccess: (result, {method}) => {
        if (result === 'completed' && status !== 'saved') {
          onStatusChange(method === 'saveFile' ? 'saved' : 'shared');
        }
      },
    },
  );
  const confirmMutation = useServiceMutation(recordExport);
  const result = isError ? 'failed' : data;
  const isDelivered = status !== 'unsaved';
  const isAwaitingConfirmation = status === 'shared' && result === 'completed';
  return (
    <>
      <ScreenScrollView contentContainerClassName="gap-5 pt-3">
        <PageHeading stepLabel="Step 2 of 2" {...HEADINGS[status]} />
        {result && !isAwaitingConfirmation ? (
          <StatusBanner {...RESULT_BANNERS[result]} />
        ) : null}
        <FileCard
          name={file.name}
          details={`${formatCount(placeCount, 'place')} · ${formatFileSize(sizeBytes)} · Encrypted`}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <View
          className={mergeClassNames(
            'gap-2.5',
            isDelivered && 'flex-row flex-wrap',
          )}>
          {DELIVERY_OPTIONS.map(({method, variant, ...buttonProps}) => (
            <LabeledButton
              key={method}
              variant={isDelivered ? 'secondary' : variant}
              isCompact={isDelivered}
              isLoading={isPending && variables.method === method}
              isDisabled={isPending && variables.method !== method}
              onPress={() => mutate({preparedExport, method})}
              className="min-w-[47%] grow px-2"
              {...buttonProps}
            />
          ))}
        </View>
        {status === 'shared' && (
          <LabeledButton
            label="Yes, it arrived"
            isLoading={confirmMutation.isPending}
            onPress={() =>
              confirmMutation.mutate(preparedExport, {
                onSuccess: () => navigation.goBack(),
              })
            }
          />
        )}
        {status === 'saved' && (
          <LabeledButton label="Done" onPress={navigation.goBack} />
        )}
      </ScreenFooter>
    </>
  );
}
