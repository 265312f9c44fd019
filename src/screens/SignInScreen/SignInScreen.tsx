import {useState, type ReactElement} from 'react';

import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenHeader} from '@/components/ScreenHeader';
import {useSettings} from '@/hooks/useSettings';
import type {StackScreenProps} from '@/navigation/routes';

import {CodeStep} from './components/CodeStep';
import {EmailStep} from './components/EmailStep';

export function SignInScreen({
  navigation,
}: StackScreenProps<'SignIn'>): ReactElement {
  const {expiredSession} = useSettings();
  const [{email, isCodeSent}, setProgress] = useState({
    email: expiredSession?.email ?? '',
    isCodeSent: false,
  });

  return (
    <ScreenContainer>
      <ScreenHeader title="Sign in" />
      {isCodeSent ? (
        <CodeStep
          email={email}
          onChangeEmail={() => setProgress({email, isCodeSent: false})}
          onSignedIn={() => navigation.goBack()}
        />
      ) : (
        <EmailStep
          initialEmail={email}
          onCodeSent={recipient =>
            setProgress({email: recipient, isCodeSent: true})
          }
        />
      )}
    </ScreenContainer>
  );
}
