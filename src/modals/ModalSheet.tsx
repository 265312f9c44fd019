import {Portal} from '@gorhom/portal';
import {useAtom} from 'jotai';
import {useContext, useEffect, useId, type ReactElement} from 'react';
import {BackHandler, Keyboard, Platform} from 'react-native';
import {useDebounce} from 'use-debounce';

import {MOTION_DURATION_MS} from '@/theme/tokens';

import {SheetFrame, type SheetFrameProps} from './SheetFrame';
import {OpenSheetIdsContext} from './SheetHost';

/**
 * A bottom sheet above the current screen. `children` mount when it opens and
 * render at the `SheetHost`, one render after this component. Keep a text
 * field's state inside `children`, or its cursor jumps on a phone.
 */
export function ModalSheet(frameProps: SheetFrameProps): ReactElement | null {
  const {isOpen, onClose} = frameProps;
  const sheetId = useId();
  const [openSheetIds, setOpenSheetIds] = useAtom(
    useContext(OpenSheetIdsContext),
  );
  const isCovered = openSheetIds.slice(0, -1).includes(sheetId);
  const [wasRecentlyOpen] = useDebounce(isOpen, MOTION_DURATION_MS);

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    Keyboard.dismiss();
    setOpenSheetIds(ids => [...ids, sheetId]);
    return () => setOpenSheetIds(ids => ids.filter(id => id !== sheetId));
  }, [isOpen, sheetId, setOpenSheetIds]);

  useEffect(() => {
    if (!isOpen || isCovered || Platform.OS !== 'android') {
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
  }, [isOpen, isCovered, onClose]);

  if (!isOpen && !wasRecentlyOpen) {
    return null;
  }
  // The portal host renders an unkeyed list, so one sheet's removal would remount the next.
  return (
    <Portal>
      <SheetFrame key={sheetId} isCovered={isCovered} {...frameProps} />
    </Portal>
  );
}
