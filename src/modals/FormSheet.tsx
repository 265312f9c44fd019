import {useState, type ReactElement, type ReactNode} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import {LabeledButton} from '@/components/LabeledButton';
import {ScreenFooter} from '@/components/ScreenFooter';

import {ModalSheet} from './ModalSheet';
import type {SheetFrameProps} from './SheetFrame';

const DISCARD_HEADER = {
  title: 'Discard changes?',
  subtitle: 'What you typed is not saved.',
  hasCloseButton: false,
};

interface FormSheetProps extends Omit<SheetFrameProps, 'children'> {
  children: (onDirtyChange: (isDirty: boolean) => void) => ReactNode;
}

/**
 * A `ModalSheet` that asks before dismissing a form with typed text. It asks in
 * the same sheet, because two open sheets hide each other from VoiceOver.
 */
export function FormSheet({
  children,
  onClose,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function toggleConfirmation(): void {
    Keyboard.dismiss();
    setIsConfirmingDiscard(!isConfirmingDiscard);
  }

  function discardChanges(): void {
    setIsConfirmingDiscard(false);
    onClose();
  }

  return (
    <ModalSheet
      {...sheetProps}
      {...(isConfirmingDiscard && DISCARD_HEADER)}
      onClose={isDirty ? toggleConfirmation : onClose}>
      <View className="shrink" style={isConfirmingDiscard && styles.hidden}>
        {children(setIsDirty)}
      </View>
      {isConfirmingDiscard && (
        <ScreenFooter className="flex-row flex-wrap">
          <LabeledButton
            label="Keep editing"
            variant="secondary"
            onPress={toggleConfirmation}
            className="min-w-[47%] grow"
          />
          <LabeledButton
            label="Discard"
            variant="danger"
            onPress={discardChanges}
            className="min-w-[47%] grow"
          />
        </ScreenFooter>
      )}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({hidden: {display: 'none'}});
