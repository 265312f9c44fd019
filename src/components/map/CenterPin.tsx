import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';

import type {MapMarker} from '@/platform/map';

import {calculateMarkerFrame} from './markers';
import {overlayStyles} from './overlayStyles';
import {usePinMotion} from './usePinMotion';
import type {PinPickerController} from './usePinPicker';

const FRAME_SIZE = 176;
const FRAME_CENTER = {x: FRAME_SIZE / 2, y: FRAME_SIZE / 2};

interface CenterPinProps {
  picker: PinPickerController;
  marker: MapMarker;
  color: string;
}

/** Draws `marker` over the map, anchored at its center, as a draggable pin. */
export function CenterPin({
  picker,
  marker,
  color,
}: CenterPinProps): ReactElement {
  const {dragStyle, liftStyle, dragHandlers} = usePinMotion(picker);
  return (
    <View aria-hidden style={[styles.frame, overlayStyles.controls]}>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.target, dragStyle]}>
        <View
          className="h-10 w-10 items-center justify-center rounded-full border-2"
          style={{borderColor: color}}>
          <View className="h-1.5 w-3.5 rounded-full bg-scrim/30" />
        </View>
      </Animated.View>
      <Animated.View
        style={[calculateMarkerFrame(marker, FRAME_CENTER), dragStyle]}>
        <View testID="center-pin" hitSlop={12} {...dragHandlers}>
          <Animated.View style={liftStyle}>{marker.element}</Animated.View>
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    marginLeft: -FRAME_CENTER.x,
    marginTop: -FRAME_CENTER.y,
  },
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
