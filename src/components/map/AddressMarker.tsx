import type {ReactElement} from 'react';
import Svg, {Circle} from 'react-native-svg';

import {useThemeColors} from '@/theme/useTheme';

export const ADDRESS_MARKER_SIZE = 44;

/** The gray dot. Its halo signals that the position is approximate. */
export function AddressMarker(): ReactElement {
  const colors = useThemeColors();
  return (
    <Svg
      aria-hidden
      width={ADDRESS_MARKER_SIZE}
      height={ADDRESS_MARKER_SIZE}
      viewBox="-22 -22 44 44">
      <Circle r={22} fill={colors.addressMarker} fillOpacity={0.24} />
      <Circle
        r={9}
        fill={colors.addressMarker}
        stroke={colors.onFill}
        strokeWidth={3}
      />
    </Svg>
  );
}
