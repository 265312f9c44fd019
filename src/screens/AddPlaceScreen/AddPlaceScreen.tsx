import type {ReactElement} from 'react';

import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenHeader} from '@/components/ScreenHeader';

export function AddPlaceScreen(): ReactElement {
  return (
    <ScreenContainer>
      <ScreenHeader title="AddPlace" />
    </ScreenContainer>
  );
}
