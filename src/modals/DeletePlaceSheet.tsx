import type {ReactElement} from 'react';

import {showSaveErrorToast, showToast} from '@/components/showToast';
import {useServiceMutation} from '@/hooks/useServiceMutation';
import {
  DELETED_PLACE_RETENTION_DAYS,
  type SavedPlace,
} from '@/models/savedPlace';
import {deletePlace} from '@/services/deletedPlaceService';

import {ConfirmationSheet} from './ConfirmationSheet';

interface DeletePlaceSheetProps {
  isOpen: boolean;
  place: Pick<SavedPlace, 'id' | 'customName'>;
  actionLabel: 'Delete' | 'Unsave';
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeletePlaceSheet({
  isOpen,
  place,
  actionLabel,
  onClose,
  onDeleted,
}: DeletePlaceSheetProps): ReactElement {
  const deleteMutation = useServiceMutation(deletePlace, {
    onError: showSaveErrorToast,
    onSuccess: () => {
      onClose();
      onDeleted?.();
      showToast('Moved to Recently deleted');
    },
  });
  return (
    <ConfirmationSheet
      isOpen={isOpen}
      title={`${actionLabel} ${place.customName}?`}
      message={`Your entrance pin and note go with it. You can bring it back from Recently deleted for ${DELETED_PLACE_RETENTION_DAYS} days.`}
      cancelLabel="Keep"
      confirmLabel={actionLabel}
      isDestructive
      isConfirming={deleteMutation.isPending}
      onCancel={onClose}
      onConfirm={() => deleteMutation.mutate(place.id)}
    />
  );
}
