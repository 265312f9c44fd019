import type {ReactElement} from 'react';

import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {useSettings} from '@/hooks/useSettings';

import {AccountSection} from './components/AccountSection';
import {BackupSection} from './components/BackupSection';
import {SignedOutContent} from './components/SignedOutContent';

export function AccountBackupScreen(): ReactElement {
  const {uid} = useSettings();
  return (
    <ScreenContainer>
      <ScreenHeader title="Account & Backup" />
      {uid === null ? (
        <SignedOutContent />
      ) : (
        <ScreenScrollView contentContainerClassName="pt-2">
          <BackupSection />
          <AccountSection />
        </ScreenScrollView>
      )}
    </ScreenContainer>
  );
}
