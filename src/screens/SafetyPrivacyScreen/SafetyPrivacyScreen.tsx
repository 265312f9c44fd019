import type {ReactElement} from 'react';

import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenHeader} from '@/components/ScreenHeader';

export function SafetyPrivacyScreen(): ReactElement {
  return (
    <ScreenContainer>
      <ScreenHeader title="SafetyPrivacy" />
    </ScreenContainer>
  );
}
