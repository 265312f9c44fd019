import {useState, type ReactElement} from 'react';
import {Keyboard} from 'react-native';

import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenHeader} from '@/components/ScreenHeader';
import {showToast} from '@/components/showToast';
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

  function finishSignIn(): void {
    Keyboard.dismiss();
    navigation.goBack();
    showToast('You’re signed in');
  }

  return (
    <ScreenContainer>
      <ScreenHeader title="Sign in" />
      {isCodeSent ? (
        <CodeStep
          email={email}
          onChangeEmail={() => setProgress({email, isCodeSent: false})}
          onSignedIn={finishSignIn}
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
