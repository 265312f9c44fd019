import type {ReactElement} from 'react';

import {showToast} from '@/components/showToast';
import {StatusBanner} from '@/components/StatusBanner';
import {useServiceMutation} from '@/hooks/useServiceMutation';
import {ConfirmationSheet} from '@/modals/ConfirmationSheet';
import {deleteAccount} from '@/services/account/accountService';

interface DeleteAccountSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function DeleteAccountSheet({
  isOpen,
  onClose,
}: DeleteAccountSheetProps): ReactElement {
  const deleteMutation = useServiceMutation(deleteAccount, {
    onSuccess: () => showToast('Account deleted'),
  });

  function cancelDeletion(): void {
    if (!deleteMutation.isPending) {
      deleteMutation.reset();
      onClose();
    }
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      title="Delete account and cloud data?"
      message="Your account and all its backups, from every phone, are deleted for good. Entrances you shared stay, with no link to you. Places on this phone are kept."
      confirmLabel="Delete account"
      isDestructive
      isConfirming={deleteMutation.isPending}
      onCancel={cancelDeletion}
      onConfirm={deleteMutation.mutate}>
      {deleteMutation.isError && (
        <StatusBanner
          tone="danger"
          message="Could not confirm the deletion. Check your connection and try again."
        />
      )}
    </ConfirmationSheet>
  );
}
