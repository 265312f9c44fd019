import type {ReactElement} from 'react';

import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenHeader} from '@/components/ScreenHeader';

export function RestoreScreen(): ReactElement {
  return (
    <ScreenContainer>
      <ScreenHeader title="Restore" />
    </ScreenContainer>
  );
}
