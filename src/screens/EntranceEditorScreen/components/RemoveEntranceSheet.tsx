import type {ReactElement} from 'react';

import {showSaveErrorToast} from '@/components/showToast';
import {useServiceMutation} from '@/hooks/useServiceMutation';
import {ConfirmationSheet} from '@/modals/ConfirmationSheet';
import {removeEntrance} from '@/services/entranceService';

interface RemoveEntranceSheetProps {
  isOpen: boolean;
  placeId: string;
  onClose: () => void;
  onRemoved: () => void;
}

export function RemoveEntranceSheet({
  isOpen,
  placeId,
  onClose,
  onRemoved,
}: RemoveEntranceSheetProps): ReactElement {
  const removeMutation = useServiceMutation(removeEntrance, {
    onError: showSaveErrorToast,
    onSuccess: onRemoved,
  });
  return (
    <ConfirmationSheet
      isOpen={isOpen}
      title="Remove your entrance?"
      message="Your pin and its label are removed. The place and your note stay."
      cancelLabel="Keep"
      confirmLabel="Remove"
      isDestructive
      isConfirming={removeMutation.isPending}
      onCancel={onClose}
      onConfirm={() => removeMutation.mutate(placeId)}
    />
  );
}
