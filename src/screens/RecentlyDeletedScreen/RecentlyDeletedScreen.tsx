import type {ReactElement} from 'react';

import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenHeader} from '@/components/ScreenHeader';

export function RecentlyDeletedScreen(): ReactElement {
  return (
    <ScreenContainer>
      <ScreenHeader title="RecentlyDeleted" />
    </ScreenContainer>
  );
}
