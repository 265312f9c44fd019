import type {ReactElement} from 'react';

import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenHeader} from '@/components/ScreenHeader';

export function SavedPlacesScreen(): ReactElement {
  return (
    <ScreenContainer>
      <ScreenHeader title="SavedPlaces" />
    </ScreenContainer>
  );
}
