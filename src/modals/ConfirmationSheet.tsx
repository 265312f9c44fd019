import {noop} from 'es-toolkit';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {LabeledButton} from '@/components/LabeledButton';
import {ScreenFooter} from '@/components/ScreenFooter';
import {ScreenScrollView} from '@/components/ScreenScrollView';

import {ModalSheet} from './ModalSheet';

interface ConfirmationSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  /** Keeps the sheet open, so that it can show a failure. */
  isConfirming?: boolean;
  /** Content below the message, such as an error banner. */
  children?: ReactNode;
}

export function ConfirmationSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  isDestructive = false,
  isConfirming = false,
  children,
}: ConfirmationSheetProps): ReactElement {
  return (
    <ModalSheet
      isOpen={isOpen}
      title={title}
      onClose={isConfirming ? noop : onCancel}
      hasCloseButton={false}>
      <ScreenScrollView contentContainerClassName="gap-3 pb-3">
        <AppText color="textSecondary">{message}</AppText>
        {children}
      </ScreenScrollView>
      <ScreenFooter>
        {/* A label wider than half of the row stacks the buttons. The row has no
      padding, which Yoga would include in the percentages. */}
        <View className="flex-row flex-wrap gap-2.5">
          <LabeledButton
            label={cancelLabel}
            variant="secondary"
            isDisabled={isConfirming}
            onPress={onCancel}
            className="min-w-[47%] max-w-full grow"
          />
          <LabeledButton
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isConfirming}
            onPress={onConfirm}
            className="min-w-[47%] max-w-full grow"
          />
        </View>
      </ScreenFooter>
    </ModalSheet>
  );
}
