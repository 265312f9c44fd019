import type {ReactElement} from 'react';

import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenHeader} from '@/components/ScreenHeader';

export function PlaceOverviewScreen(): ReactElement {
  return (
    <ScreenContainer>
      <ScreenHeader title="PlaceOverview" />
    </ScreenContainer>
  );
}
