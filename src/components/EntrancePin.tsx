import DoorOpen from 'lucide-react-native/icons/door-open';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {useThemeColors} from '@/theme/useTheme';

import {AppIcon} from './AppIcon';

export type EntranceLayer = 'personal' | 'community';

/** Each layer has its own icon, so that color is never the only signal. */
export const LAYER_ICONS = {personal: DoorOpen, community: Users};
export const PIN_HEIGHT_PER_WIDTH = 56 / 44;

interface EntrancePinProps {
  layer: EntranceLayer;
  width: number;
}

/** The white-ringed pin. Its tip is at the center of its bottom edge. */
export function EntrancePin({layer, width}: EntrancePinProps): ReactElement {
  const colors = useThemeColors();
  const height = width * PIN_HEIGHT_PER_WIDTH;
  return (
    <View aria-hidden style={{width, height}}>
      <Svg width={width} height={height} viewBox="0 0 44 56">
        <Path
          d="M22 54.5C15 46.5 1.5 35 1.5 22a20.5 20.5 0 0 1 41 0C42.5 35 29 46.5 22 54.5Z"
          fill={colors[`${layer}Marker`]}
          stroke={colors.onFill}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
      <View
        className="absolute items-center justify-center"
        style={{width, height: width}}>
        <AppIcon icon={LAYER_ICONS[layer]} color="onFill" size={width / 2} />
      </View>
    </View>
  );
}
