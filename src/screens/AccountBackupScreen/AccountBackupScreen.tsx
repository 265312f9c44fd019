import type {ReactElement} from 'react';

import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenHeader} from '@/components/ScreenHeader';

export function AccountBackupScreen(): ReactElement {
  return (
    <ScreenContainer>
      <ScreenHeader title="AccountBackup" />
    </ScreenContainer>
  );
}
