import type {ReactElement} from 'react';

import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenHeader} from '@/components/ScreenHeader';

export function SettingsMenuScreen(): ReactElement {
  return (
    <ScreenContainer>
      <ScreenHeader title="SettingsMenu" />
    </ScreenContainer>
  );
}
