import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {SheetFrame, type SheetFrameProps} from './SheetFrame';
import {SheetHost} from './SheetHost';

/**
 * The root of a route that is presented as a bottom sheet. Its native modal
 * covers the app's `SheetHost`, so a `ModalSheet` must be among `children`.
 */
export function SheetScreen(
  frameProps: Omit<SheetFrameProps, 'isOpen' | 'onClose'>,
): ReactElement {
  const navigation = useNavigation();
  return (
    <SheetHost>
      <SheetFrame isOpen onClose={navigation.goBack} {...frameProps} />
    </SheetHost>
  );
}
