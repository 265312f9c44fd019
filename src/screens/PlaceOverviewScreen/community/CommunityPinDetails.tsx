import dayjs from 'dayjs';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {CommunityPinSummary} from '@/components/contribution/CommunityPinSummary';
import {StatusBanner} from '@/components/StatusBanner';
import type {CommunityPinState} from '@/hooks/useCommunityPin';
import type {CommunityPinCache} from '@/models/communityPin';
import type {Coordinates} from '@/models/coordinates';
import {formatDateTime, formatTime} from '@/models/dateFormats';

interface CommunityPinDetailsProps {
  pin: CommunityPinCache;
  status: CommunityPinState['status'];
  entrance: Coordinates | null;
  onRetry: () => void;
  /** The pin's online actions. */
  children: ReactNode;
}

function formatFetchTime(cachedAt: string): string {
  return dayjs().isSame(cachedAt, 'day')
    ? `Fetched at ${formatTime(cachedAt)}`
    : `Fetched ${formatDateTime(cachedAt)}`;
}

export function CommunityPinDetails({
  pin,
  status,
  entrance,
  onRetry,
  children,
}: CommunityPinDetailsProps): ReactElement {
  const isOutdated = status === 'offline' || status === 'failed';
  const savedTimeText = `Saved ${formatDateTime(pin.cachedAt)}`;
  const refreshTexts = {
    current: formatFetchTime(pin.cachedAt),
    loading: savedTimeText,
    failed: 'Could not refresh',
  };
  return (
    <>
      <CommunityPinSummary
        pin={pin}
        referencePoint={
          entrance && {name: 'your entrance', coordinates: entrance}
        }>
        {status !== 'offline' && (
          <AppText variant="caption" color="textSecondary">
            {refreshTexts[status]}
          </AppText>
        )}
      </CommunityPinSummary>
      {status !== 'offline' && (
        <View className="flex-row flex-wrap gap-2">{children}</View>
      )}
      {isOutdated && (
        <StatusBanner
          tone="warning"
          icon={CloudOff}
          message={`${savedTimeText}, may be outdated`}
          action={
            status === 'failed' ? {label: 'Retry', onPress: onRetry} : undefined
          }
        />
      )}
    </>
  );
}
