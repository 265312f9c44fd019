import type {ReactElement} from 'react';

import {StatusBanner} from './StatusBanner';

/** For a failed write in a form, whose input stays on screen. */
export function SaveErrorBanner(): ReactElement {
  return (
    <StatusBanner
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
