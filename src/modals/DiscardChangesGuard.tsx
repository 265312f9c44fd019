import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';

import {ConfirmationSheet} from './ConfirmationSheet';

interface DiscardChangesGuardProps {
  /** To leave after a save, render with false and then navigate from an effect. */
  hasChanges: boolean;
  /** Names what is lost. */
  message: string;
  title?: string;
  cancelLabel?: string;
  /** Called before the screen closes. */
  onDiscard?: () => void;
}

/** Asks before Close, the back button or the back swipe discards unsaved changes. */
export function DiscardChangesGuard({
  hasChanges,
  message,
  title = 'Discard changes?',
  cancelLabel = 'Keep editing',
  onDiscard,
}: DiscardChangesGuardProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasChanges, ({data}) => setBlockedAction(data.action));

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) {
      onDiscard?.();
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmationSheet
      isOpen={blockedAction !== null}
      title={title}
      message={message}
      cancelLabel={cancelLabel}
      confirmLabel="Discard"
      isDestructive
      onCancel={() => setBlockedAction(null)}
      onConfirm={discardChanges}
    />
  );
}
