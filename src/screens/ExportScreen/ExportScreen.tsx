import type {ReactElement} from 'react';

import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenHeader} from '@/components/ScreenHeader';

export function ExportScreen(): ReactElement {
  return (
    <ScreenContainer>
      <ScreenHeader title="Export" />
    </ScreenContainer>
  );
}
