import MailCheck from 'lucide-react-native/icons/mail-check';
import {useState, type ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';

import {ApiError} from '@/api/apiError';
import {AppText} from '@/components/AppText';
import {PageHeading} from '@/components/PageHeading';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {showToast} from '@/components/showToast';
import {StatusBanner} from '@/components/StatusBanner';
import {TextAction} from '@/components/TextAction';
import {useScrollIntoView} from '@/hooks/useScrollIntoView';
import {useServiceMutation} from '@/hooks/useServiceMutation';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@/models/signIn';
import {requestSignInCode, signIn} from '@/services/account/accountService';
import {useThemeColors} from '@/theme/useTheme';

import {describeSignInError} from '../describeSignInError';
import {CodeField} from './CodeField';
import {ResendCodeAction} from './ResendCodeAction';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
  onSignedIn: () => void;
}

/** True when the server gave no verdict, so the same code can still work. */
function isRetryable(error: Error | null): boolean {
  return (
    error instanceof ApiError && (error.status === null || error.status >= 500)
  );
}

export function CodeStep({
  email,
  onChangeEmail,
  onSignedIn,
}: CodeStepProps): ReactElement {
  const colors = useThemeColors();
  const [code, setCode] = useState('');
  const [requestEpochMs, setRequestEpochMs] = useState(Date.now);
  const verification = useServiceMutation(signIn, {
    // Unlike `onSignedIn`, this also runs if the screen closed during the request.
    onSuccess: () => showToast('You’re signed in'),
    onError: error => {
      if (!isRetryable(error)) {
        setCode('');
      }
    },
  });
  const resend = useServiceMutation(requestSignInCode, {
    onSuccess: () => {
      setRequestEpochMs(Date.now());
      setCode('');
      verification.reset();
    },
  });
  const error = resend.error ?? verification.error;
  const {scrollViewProps, onTargetLayout} = useScrollIntoView();

  function enterCode(enteredCode: string): void {
    if (verification.isPending) {
      return;
    }
    setCode(enteredCode);
    resend.reset();
    if (enteredCode.length === SIGN_IN_CODE_LENGTH) {
      verification.mutate({email, code: enteredCode}, {onSuccess: onSignedIn});
    } else {
      verification.reset();
    }
  }

  return (
    <ScreenScrollView
      {...scrollViewProps}
      contentContainerClassName="gap-4 pt-4">
      <PageHeading
        title="Check your email"
        description={
          <>
            {`We sent a ${SIGN_IN_CODE_LENGTH}-digit code to `}
            <AppText className="font-semibold">{email}</AppText>
            {`.\nIt works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
          </>
        }
      />
      <View onLayout={onTargetLayout} className="mt-2 gap-4 pb-2">
        <CodeField
          code={code}
          isInvalid={verification.isError && !isRetryable(verification.error)}
          onChange={enterCode}
        />
        {error && (
          <StatusBanner
            tone="danger"
            message={describeSignInError(error)}
            action={
              isRetryable(verification.error)
                ? {label: 'Retry', onPress: () => enterCode(code)}
                : undefined
            }
          />
        )}
        {resend.isSuccess && (
          <StatusBanner
            tone="success"
            icon={MailCheck}
            message="We sent a new code. The earlier one no longer works."
          />
        )}
      </View>
      {verification.isPending || resend.isPending ? (
        <View role="status" className="flex-row items-center gap-2">
          <ActivityIndicator aria-hidden color={colors.personal} />
          <AppText variant="caption" color="textSecondary">
            {verification.isPending ? 'Signing in…' : 'Sending a new code…'}
          </AppText>
        </View>
      ) : (
        <View className="flex-row flex-wrap justify-between gap-7">
          <ResendCodeAction
            requestEpochMs={requestEpochMs}
            onResend={() => resend.mutate(email)}
          />
          <TextAction label="Change email" onPress={onChangeEmail} />
        </View>
      )}
    </ScreenScrollView>
  );
}
