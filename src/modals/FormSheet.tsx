import {useState, type ReactElement, type ReactNode} from 'react';

import {ConfirmationSheet} from './ConfirmationSheet';
import {ModalSheet} from './ModalSheet';
import type {SheetFrameProps} from './SheetFrame';

interface FormSheetProps extends Omit<SheetFrameProps, 'children'> {
  children: (onDirtyChange: (isDirty: boolean) => void) => ReactNode;
}

/** A `ModalSheet` that asks before dismissing a form with typed text. */
export function FormSheet({
  children,
  onClose,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function discardChanges(): void {
    setIsConfirmingDiscard(false);
    onClose();
  }

  return (
    <>
      <ModalSheet
        {...sheetProps}
        onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}>
        {children(setIsDirty)}
      </ModalSheet>
      <ConfirmationSheet
        isOpen={isConfirmingDiscard}
        title="Discard changes?"
        message="What you typed is not saved."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        isDestructive
        onCancel={() => setIsConfirmingDiscard(false)}
        onConfirm={discardChanges}
      />
    </>
  );
}
