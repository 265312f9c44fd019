import type {ReactElement} from 'react';

import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {showToast} from '@/components/showToast';
import {useServiceMutation} from '@/hooks/useServiceMutation';
import {useSettings} from '@/hooks/useSettings';
import {deleteAccount} from '@/services/account/accountService';
import {SignedOutError} from '@/services/account/session';

import {AccountSection} from './components/AccountSection';
import {BackupSection} from './components/BackupSection';
import {SignedOutContent} from './components/SignedOutContent';

export function AccountBackupScreen(): ReactElement {
  const {uid} = useSettings();
  // Declared here, because a 401 signs out and unmounts the sheet.
  const deleteMutation = useServiceMutation(deleteAccount, {
    onSuccess: () => showToast('Account deleted'),
  });
  return (
    <ScreenContainer>
      <ScreenHeader title="Account & Backup" />
      {uid === null ? (
        <SignedOutContent
          isDeletionUnconfirmed={deleteMutation.error instanceof SignedOutError}
        />
      ) : (
        <ScreenScrollView contentContainerClassName="pt-2">
          <BackupSection />
          <AccountSection deleteMutation={deleteMutation} />
        </ScreenScrollView>
      )}
    </ScreenContainer>
  );
}
