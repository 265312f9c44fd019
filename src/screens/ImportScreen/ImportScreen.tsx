import type {ReactElement} from 'react';

import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenHeader} from '@/components/ScreenHeader';

export function ImportScreen(): ReactElement {
  return (
    <ScreenContainer>
      <ScreenHeader title="Import" />
    </ScreenContainer>
  );
}
