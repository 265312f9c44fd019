import {useEffect, useMemo, useRef} from 'react';
import {
  PanResponder,
  type GestureResponderHandlers,
  type PanResponderGestureState,
  type ViewStyle,
} from 'react-native';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

import {MOTION_DURATION_MS} from '@/theme/tokens';

import type {PinPickerController} from './usePinPicker';

const LIFT_HEIGHT_DP = 10;
const EASE_OUT = {
  duration: MOTION_DURATION_MS,
  easing: Easing.out(Easing.cubic),
};
const EASE_IN = {
  duration: MOTION_DURATION_MS / 2,
  easing: Easing.in(Easing.quad),
};

interface PinMotion {
  dragStyle: AnimatedStyle<ViewStyle>;
  liftStyle: AnimatedStyle<ViewStyle>;
  dragHandlers: GestureResponderHandlers;
}

/** Lets the pin follow a drag at once, lifts it while it moves, and drops it at rest. */
export function usePinMotion({
  coordinates,
  dragPin,
}: PinPickerController): PinMotion {
  const dragX = useSharedValue(0);
  const dragY = useSharedValue(0);
  const liftHeight = useSharedValue(0);
  // A PanResponder that is recreated during a gesture loses its distance.
  const dragPinRef = useRef(dragPin);

  useEffect(() => {
    dragPinRef.current = dragPin;
  }, [dragPin]);

  useEffect(() => {
    liftHeight.set(
      withSequence(
        withTiming(LIFT_HEIGHT_DP, EASE_OUT),
        withTiming(0, EASE_IN),
      ),
    );
  }, [coordinates.lat, coordinates.lon, liftHeight]);

  const panResponder = useMemo(() => {
    async function releasePin(
      _: unknown,
      {dx, dy}: PanResponderGestureState,
    ): Promise<void> {
      dragX.set(withTiming(0, EASE_OUT));
      dragY.set(withTiming(0, EASE_OUT));
      await dragPinRef.current({x: dx, y: dy}, {isReleased: true});
    }
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_, {dx, dy}) => {
        dragX.set(dx);
        dragY.set(dy);
        dragPinRef.current({x: dx, y: dy}, {isReleased: false});
      },
      onPanResponderRelease: releasePin,
      onPanResponderTerminate: releasePin,
    });
  }, [dragX, dragY]);

  return {
    dragStyle: useAnimatedStyle(() => ({
      transform: [{translateX: dragX.get()}, {translateY: dragY.get()}],
    })),
    liftStyle: useAnimatedStyle(() => ({
      transform: [{translateY: -liftHeight.get()}],
    })),
    dragHandlers: panResponder.panHandlers,
  };
}
