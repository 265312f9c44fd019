import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {match} from 'ts-pattern';

import {SkeletonRow} from '../SkeletonRow';
import {StatusBanner} from '../StatusBanner';

interface CommunityPinPlaceholderProps {
  status: 'loading' | 'failed' | 'offline';
  onRetry: () => void;
}

/** Shown while the address's current community pin is unknown. */
export function CommunityPinPlaceholder({
  status,
  onRetry,
}: CommunityPinPlaceholderProps): ReactElement {
  return match(status)
    .with('loading', () => (
      <View
        accessible
        role="progressbar"
        aria-label="Loading community pin"
        className="-mt-3">
        <SkeletonRow />
        <View className="h-12 rounded-control bg-control" />
      </View>
    ))
    .with('failed', () => (
      <StatusBanner
        tone="danger"
        message="Could not load the community pin. Your own data is not affected."
        action={{label: 'Retry', onPress: onRetry}}
      />
    ))
    .with('offline', () => (
      <StatusBanner
        tone="warning"
        icon={CloudOff}
        message="You’re offline. Checking for a community pin needs a connection."
      />
    ))
    .exhaustive();
}
