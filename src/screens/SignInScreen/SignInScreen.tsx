import type {ReactElement} from 'react';

import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenHeader} from '@/components/ScreenHeader';

export function SignInScreen(): ReactElement {
  return (
    <ScreenContainer>
      <ScreenHeader title="SignIn" />
    </ScreenContainer>
  );
}
