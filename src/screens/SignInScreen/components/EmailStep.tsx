import {zodResolver} from '@hookform/resolvers/zod';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';

import {ApiError} from '@/api/apiError';
import {AppText} from '@/components/AppText';
import {FormTextField} from '@/components/FormTextField';
import {LabeledButton} from '@/components/LabeledButton';
import {PageHeading} from '@/components/PageHeading';
import {ScreenFooter} from '@/components/ScreenFooter';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {StatusBanner} from '@/components/StatusBanner';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useScrollIntoView} from '@/hooks/useScrollIntoView';
import {useServiceMutation} from '@/hooks/useServiceMutation';
import {SIGN_IN_CODE_LENGTH, signInFormSchema} from '@/models/signIn';
import {requestSignInCode} from '@/services/account/accountService';

import {describeSignInError} from '../describeSignInError';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({
  initialEmail,
  onCodeSent,
}: EmailStepProps): ReactElement {
  const isOnline = useIsOnline();
  const codeRequest = useServiceMutation(requestSignInCode);
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: {email: initialEmail},
  });
  const submitEmail = handleSubmit(({email}) => {
    if (isOnline && !codeRequest.isPending) {
      codeRequest.mutate(email, {onSuccess: () => onCodeSent(email)});
    }
  });
  // A user who left this screen to read the email still has a valid code.
  const mayHaveCode =
    codeRequest.isError &&
    codeRequest.error instanceof ApiError &&
    codeRequest.error.code === 'rate_limited';
  const {scrollViewProps, onTargetLayout} = useScrollIntoView();

  return (
    <>
      <ScreenScrollView
        {...scrollViewProps}
        contentContainerClassName="gap-4 pt-4">
        <PageHeading
          title="What’s your email?"
          description={`We’ll send you a ${SIGN_IN_CODE_LENGTH}-digit code to sign in. There is no password to remember.`}
        />
        <View onLayout={onTargetLayout} className="mt-2 gap-4">
          <FormTextField
            control={control}
            name="email"
            label="Email"
            placeholder="name@example.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
            enterKeyHint="send"
            // An error, and its "I have a code" action, concern the previous address.
            onChange={codeRequest.isError ? codeRequest.reset : undefined}
            onSubmitEditing={() => submitEmail()}
          />
          {!isOnline && (
            <StatusBanner
              tone="warning"
              icon={CloudOff}
              message="Signing in needs a connection. Your saved places work without one."
            />
          )}
          {isOnline && codeRequest.isError && (
            <StatusBanner
              tone="danger"
              message={describeSignInError(codeRequest.error)}
            />
          )}
          {mayHaveCode && (
            <LabeledButton
              label="I have a code"
              variant="secondary"
              isCompact
              onPress={() => onCodeSent(codeRequest.variables)}
            />
          )}
        </View>
        <AppText variant="caption" color="textSecondary">
          An account lets you share entrances and turn on backup. Signing in
          uploads none of your places, and other users never see your email.
        </AppText>
      </ScreenScrollView>
      <ScreenFooter>
        <LabeledButton
          label="Send code"
          isDisabled={!isOnline}
          isLoading={codeRequest.isPending}
          onPress={submitEmail}
        />
      </ScreenFooter>
    </>
  );
}
