import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';

import {StatusBanner} from '@/components/StatusBanner';

interface PrivacyBannerProps {
  isLabelSensitive: boolean;
  isCompact: boolean;
}

/** One banner for both messages, because a small phone has no room for two. */
export function PrivacyBanner({
  isLabelSensitive,
  isCompact,
}: PrivacyBannerProps): ReactElement {
  return isLabelSensitive ? (
    <StatusBanner
      tone="warning"
      icon={ShieldAlert}
      isCompact={isCompact}
      message="This label is public. Leave out codes and passwords. Private notes are not sent."
    />
  ) : (
    <StatusBanner
      tone="success"
      icon={ShieldCheck}
      isCompact={isCompact}
      message="Your private notes are not sent. Only this pin and label are shared."
    />
  );
}
