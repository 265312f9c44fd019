import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {overlayStyles} from './overlayStyles';

export const MAP_TOOLBAR_HEIGHT = 60;

/** The row of floating controls on a map that extends under the status bar. */
export function MapToolbar({children}: {children: ReactNode}): ReactElement {
  const {top} = useSafeAreaInsets();
  return (
    <View
      style={[overlayStyles.controls, {top}]}
      className="absolute inset-x-0 flex-row flex-wrap items-start gap-2 px-4 pt-3">
      {children}
    </View>
  );
}
