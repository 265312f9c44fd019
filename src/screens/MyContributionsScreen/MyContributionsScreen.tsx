import type {ReactElement} from 'react';

import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenHeader} from '@/components/ScreenHeader';

export function MyContributionsScreen(): ReactElement {
  return (
    <ScreenContainer>
      <ScreenHeader title="MyContributions" />
    </ScreenContainer>
  );
}
