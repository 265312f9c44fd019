import {useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type {ComponentProps, ReactElement} from 'react';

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
  type PreparedExport,
} from '@/services/backup/exportService';

interface FileDeliveryStepProps {
  preparedExport: PreparedExport;
  isDelivered: boolean;
  onDelivered: () => void;
}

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
  saveFile: {
    tone: 'success',
    icon: CircleCheck,
    message: 'Export saved. You need the file and its key to import it.',
  },
  // The share dialog cannot tell whether the receiving app kept the file.
  shareFile: {
    tone: 'success',
    icon: CircleCheck,
    message: 'Export shared. Check that it arrived before you rely on it.',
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
  isDelivered,
  onDelivered,
}: FileDeliveryStepProps): ReactElement {
  const navigation = useNavigation();
  const {file, placeCount, sizeBytes} = preparedExport;
  const {mutate, data, variables, isPending, isError} = useServiceMutation(
    deliverExport,
    {onSuccess: result => result === 'completed' && onDelivered()},
  );
  const result = isError ? 'failed' : data;
  const bannerName = result === 'completed' ? variables?.method : result;
  return (
    <>
      <ScreenScrollView contentContainerClassName="gap-5 pt-3">
        <PageHeading
          stepLabel="Step 2 of 2"
          title={isDelivered ? 'Export complete' : 'Save the file'}
          description="Keep the file somewhere other than this phone, such as a cloud drive."
        />
        {bannerName ? <StatusBanner {...RESULT_BANNERS[bannerName]} /> : null}
        <FileCard
          name={file.name}
          details={`${formatCount(placeCount, 'place')} · ${formatFileSize(sizeBytes)} · Encrypted`}
        />
      </ScreenScrollView>
      <ScreenFooter className={isDelivered ? 'flex-row flex-wrap' : undefined}>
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
        {isDelivered && (
          <LabeledButton
            label="Done"
            onPress={navigation.goBack}
            className="w-full"
          />
        )}
      </ScreenFooter>
    </>
  );
}
