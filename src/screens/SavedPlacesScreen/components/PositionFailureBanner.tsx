import LocateOff from 'lucide-react-native/icons/locate-off';
import type {ReactElement} from 'react';

import {StatusBanner} from '@/components/StatusBanner';

import type {PositionFailure} from '../useNearestOrigin';

const FAILURE_TEXTS = {
  denied: {
    title: 'Location access is off',
    advice: 'Allow it in phone settings.',
  },
  unavailable: {
    title: 'No location found',
    advice: 'Check that it is turned on.',
  },
};

interface PositionFailureBannerProps {
  failure: PositionFailure;
  onRetry: () => void;
}

export function PositionFailureBanner({
  failure,
  onRetry,
}: PositionFailureBannerProps): ReactElement {
  const {title, advice} = FAILURE_TEXTS[failure];
  return (
    <StatusBanner
      tone="warning"
      icon={LocateOff}
      title={title}
      message={`${advice} Sorted by last visited for now.`}
      action={{label: 'Retry', onPress: onRetry}}
      className="mx-gutter mb-1 mt-2"
    />
  );
}
