import type {ReactElement} from 'react';

import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenHeader} from '@/components/ScreenHeader';

import {RestoreContent} from './components/RestoreContent';

export function RestoreScreen(): ReactElement {
  return (
    <ScreenContainer>
      <ScreenHeader title="Restore" />
      <RestoreContent />
    </ScreenContainer>
  );
}
