import dayjs from 'dayjs';
import type {ReactElement} from 'react';

import {AppText} from '@/components/AppText';
import {CommunityPinPlaceholder} from '@/components/contribution/CommunityPinPlaceholder';
import {
  CommunityPinSummary,
  type ReferencePoint,
} from '@/components/contribution/CommunityPinSummary';
import {LAYER_ICONS} from '@/components/EntrancePin';
import {InfoRow} from '@/components/InfoRow';
import type {CommunityPinState} from '@/hooks/useCommunityPin';
import {useIsCompactWindow} from '@/hooks/useIsCompactWindow';
import {formatDateTime, formatTime} from '@/models/dateFormats';

interface CommunityPinDetailsProps extends CommunityPinState {
  referencePoint: ReferencePoint;
}

function formatFetchTime(cachedAt: string): string {
  return dayjs().isSame(cachedAt, 'day')
    ? `Fetched at ${formatTime(cachedAt)}`
    : `Fetched ${formatDateTime(cachedAt)}`;
}

/** The pin, or the reason that there is none to show. */
export function CommunityPinDetails({
  pin,
  status,
  refresh,
  referencePoint,
}: CommunityPinDetailsProps): ReactElement {
  const isCompact = useIsCompactWindow();
  if (pin) {
    return (
      <CommunityPinSummary pin={pin} referencePoint={referencePoint}>
        {status !== 'offline' && (
          <AppText variant="caption" color="textSecondary">
            {status === 'failed'
              ? 'Could not refresh'
              : formatFetchTime(pin.cachedAt)}
          </AppText>
        )}
      </CommunityPinSummary>
    );
  }
  if (status !== 'current') {
    return <CommunityPinPlaceholder status={status} onRetry={refresh} />;
  }
  return (
    <InfoRow
      icon={isCompact ? undefined : LAYER_ICONS.community}
      tone="community"
      title="No community pin yet"
      description="Know which door to use? Share it with the next driver."
    />
  );
}
