import type {ReactElement} from 'react';

import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenHeader} from '@/components/ScreenHeader';

export function AddressSearchScreen(): ReactElement {
  return (
    <ScreenContainer>
      <ScreenHeader title="AddressSearch" />
    </ScreenContainer>
  );
}
