import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';

import {StatusBanner} from '@/components/StatusBanner';

/** One banner for both messages, because a small phone has no room for two. */
export function PrivacyBanner({
  isLabelSensitive,
}: {
  isLabelSensitive: boolean;
}): ReactElement {
  return isLabelSensitive ? (
    <StatusBanner
      tone="warning"
      icon={ShieldAlert}
      message="This label is public. Leave out codes and passwords. Private notes are not sent."
    />
  ) : (
    <StatusBanner
      tone="success"
      icon={ShieldCheck}
      message="Your private notes are not sent. Only this pin and label are shared."
    />
  );
}
