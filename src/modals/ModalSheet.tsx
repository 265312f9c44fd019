import {Portal} from '@gorhom/portal';
import {useSetAtom} from 'jotai';
import {useContext, useEffect, useId, type ReactElement} from 'react';
import {BackHandler, Keyboard, Platform} from 'react-native';
import {useDebounce} from 'use-debounce';

import {MOTION_DURATION_MS} from '@/theme/tokens';

import {SheetFrame, type SheetFrameProps} from './SheetFrame';
import {OpenSheetCountContext} from './SheetHost';

/**
 * A bottom sheet above the current screen. `children` mount when it opens and
 * render at the `SheetHost`, one render after this component. Keep a text
 * field's state inside `children`, or its cursor jumps on a phone.
 */
export function ModalSheet(frameProps: SheetFrameProps): ReactElement | null {
  const {isOpen, onClose} = frameProps;
  // The portal host renders an unkeyed list, so one sheet's removal would remount the next.
  const sheetKey = useId();
  const setOpenSheetCount = useSetAtom(useContext(OpenSheetCountContext));
  const [wasRecentlyOpen] = useDebounce(isOpen, MOTION_DURATION_MS);

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    Keyboard.dismiss();
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, [isOpen, setOpenSheetCount]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isOpen, onClose]);

  if (!isOpen && !wasRecentlyOpen) {
    return null;
  }
  return (
    <Portal>
      <SheetFrame key={sheetKey} {...frameProps} />
    </Portal>
  );
}
