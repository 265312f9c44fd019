import type {ReactElement} from 'react';

import {useIsCompactWindow} from '@/hooks/useIsCompactWindow';

import {StatusBanner} from './StatusBanner';

/** For a failed write in a form, whose input stays on screen. */
export function SaveErrorBanner(): ReactElement {
  const isCompact = useIsCompactWindow();
  return (
    <StatusBanner
      isCompact={isCompact}
      tone="danger"
      message="Could not save. What you entered is still here. Check the phone’s free space and try again."
    />
  );
}

export function ReadErrorBanner({
  onRetry,
}: {
  onRetry: () => void;
}): ReactElement {
  return (
    <StatusBanner
      tone="danger"
      message="Could not read your saved data. Nothing was changed."
      action={{label: 'Retry', onPress: onRetry}}
    />
  );
}
