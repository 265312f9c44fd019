import type {ReactElement} from 'react';

import {showSaveErrorToast, showToast} from '@/components/showToast';
import {StatusBanner} from '@/components/StatusBanner';
import {usePlaceCount} from '@/hooks/usePlaces';
import {useServiceMutation} from '@/hooks/useServiceMutation';
import {useSettings} from '@/hooks/useSettings';
import {ConfirmationSheet} from '@/modals/ConfirmationSheet';
import {hasChangesSinceBackup} from '@/models/backupPolicy';
import {signOut} from '@/services/account/accountService';

interface SignOutSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function SignOutSheet({
  isOpen,
  onClose,
}: SignOutSheetProps): ReactElement {
  const settings = useSettings();
  const hasPlaces = Boolean(usePlaceCount().data);
  const signOutMutation = useServiceMutation(signOut, {
    onSuccess: () => showToast('Signed out'),
    onError: showSaveErrorToast,
  });
  return (
    <ConfirmationSheet
      isOpen={isOpen}
      title="Sign out?"
      message={
        settings.backupEnabled
          ? 'Backup turns off. Your places stay on this phone, and earlier backups stay in your account.'
          : 'Your places stay on this phone.'
      }
      confirmLabel="Sign out"
      isConfirming={signOutMutation.isPending}
      onCancel={onClose}
      onConfirm={signOutMutation.mutate}>
      {settings.backupEnabled &&
        hasPlaces &&
        hasChangesSinceBackup(settings) && (
          <StatusBanner
            tone="warning"
            message="Your latest changes are not backed up. If you are switching phones, back up first."
          />
        )}
    </ConfirmationSheet>
  );
}
