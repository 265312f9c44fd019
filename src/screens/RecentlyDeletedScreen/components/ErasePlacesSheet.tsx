import type {ReactElement} from 'react';

import {showSaveErrorToast, showToast} from '@/components/showToast';
import {useServiceMutation} from '@/hooks/useServiceMutation';
import {ConfirmationSheet} from '@/modals/ConfirmationSheet';
import type {SavedPlace} from '@/models/savedPlace';
import {eraseDeletedPlaces} from '@/services/deletedPlaceService';

export type EraseTarget = Pick<SavedPlace, 'id' | 'customName'> | 'all';

interface ErasePlacesSheetProps {
  isOpen: boolean;
  target: EraseTarget;
  onClose: () => void;
}

export function ErasePlacesSheet({
  isOpen,
  target,
  onClose,
}: ErasePlacesSheetProps): ReactElement {
  const eraseMutation = useServiceMutation(eraseDeletedPlaces, {
    onError: showSaveErrorToast,
    onSuccess: () => {
      onClose();
      showToast('Erased from this phone');
    },
  });
  const isErasingAll = target === 'all';
  const subject = isErasingAll
    ? 'Their entrance pins and notes'
    : 'Its entrance pin and note';
  return (
    <ConfirmationSheet
      isOpen={isOpen}
      title={`Erase ${isErasingAll ? 'all deleted places' : target.customName}?`}
      message={`${subject} are erased from this phone too. This cannot be undone. Earlier backups and export files are not changed.`}
      cancelLabel="Keep"
      confirmLabel="Erase"
      isDestructive
      isConfirming={eraseMutation.isPending}
      onCancel={onClose}
      onConfirm={() => eraseMutation.mutate(isErasingAll ? 'all' : [target.id])}
    />
  );
}
