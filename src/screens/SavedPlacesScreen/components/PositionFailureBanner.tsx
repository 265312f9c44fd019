import LocateOff from 'lucide-react-native/icons/locate-off';
import type {ReactElement} from 'react';

import {StatusBanner} from '@/components/StatusBanner';

import type {PositionFailure} from '../useNearestOrigin';

const FAILURE_MESSAGES: Record<PositionFailure, string> = {
  denied: 'Location access is off. Allow it in phone settings.',
  unavailable: 'Could not find your location. Check that it is turned on.',
};

interface PositionFailureBannerProps {
  failure: PositionFailure;
  onRetry: () => void;
}

export function PositionFailureBanner({
  failure,
  onRetry,
}: PositionFailureBannerProps): ReactElement {
  return (
    <StatusBanner
      tone="warning"
      icon={LocateOff}
      message={`${FAILURE_MESSAGES[failure]} Sorted by last visited for now.`}
      action={{label: 'Retry', onPress: onRetry}}
      className="mx-gutter mb-1 mt-2"
    />
  );
}
