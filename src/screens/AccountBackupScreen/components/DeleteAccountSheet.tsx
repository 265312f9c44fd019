import type {UseMutationResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';

import {StatusBanner} from '@/components/StatusBanner';
import {ConfirmationSheet} from '@/modals/ConfirmationSheet';
import {SignedOutError} from '@/services/account/session';

interface DeleteAccountSheetProps {
  isOpen: boolean;
  deleteMutation: UseMutationResult<void, Error, void>;
  onClose: () => void;
}

export function DeleteAccountSheet({
  isOpen,
  deleteMutation,
  onClose,
}: DeleteAccountSheetProps): ReactElement {
  const {error} = deleteMutation;

  function cancelDeletion(): void {
    deleteMutation.reset();
    onClose();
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
      {error && !(error instanceof SignedOutError) && (
        <StatusBanner
          tone="danger"
          message="Could not confirm the deletion. Check your connection and try again."
        />
      )}
    </ConfirmationSheet>
  );
}
