import dayjs from 'dayjs';
import type {ReactElement} from 'react';

import {AppText} from '@/components/AppText';
import {TextAction} from '@/components/TextAction';
import {CODE_RESEND_DELAY_SECONDS} from '@/models/signIn';

import {useCountdown} from '../useCountdown';

interface ResendCodeActionProps {
  requestEpochMs: number;
  onResend: () => void;
}

export function ResendCodeAction({
  requestEpochMs,
  onResend,
}: ResendCodeActionProps): ReactElement {
  const remainingSeconds = useCountdown(
    requestEpochMs + CODE_RESEND_DELAY_SECONDS * 1000,
  );
  if (remainingSeconds === 0) {
    return <TextAction label="Send a new code" onPress={onResend} />;
  }
  const remainingTime = dayjs().minute(0).second(remainingSeconds);
  return (
    <AppText variant="caption" color="textSecondary">
      {`Send a new code in ${remainingTime.format('m:ss')}`}
    </AppText>
  );
}
