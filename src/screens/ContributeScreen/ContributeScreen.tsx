import type {ReactElement} from 'react';

import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenHeader} from '@/components/ScreenHeader';

export function ContributeScreen(): ReactElement {
  return (
    <ScreenContainer>
      <ScreenHeader title="Contribute" />
    </ScreenContainer>
  );
}
