import {useEffect, useMemo, useRef} from 'react';
import {
  PanResponder,
  useWindowDimensions,
  type GestureResponderHandlers,
  type ViewStyle,
} from 'react-native';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

import {MOTION_DURATION_MS} from '@/theme/tokens';

const DRAG_START_DISTANCE_DP = 8;
const DRAG_DISMISS_DISTANCE_DP = 80;

interface SheetMotion {
  backdropStyle: AnimatedStyle<ViewStyle>;
  panelStyle: AnimatedStyle<ViewStyle>;
  dragHandlers: GestureResponderHandlers;
}

/** Slides a sheet in and out, and lets a downward drag dismiss it. */
export function useSheetMotion(
  isOpen: boolean,
  onClose: () => void,
): SheetMotion {
  const windowHeight = useWindowDimensions().height;
  const openFraction = useSharedValue(0);
  const dragDistance = useSharedValue(0);
  const onCloseRef = useRef(onClose);

  useEffect(() => {
    onCloseRef.current = onClose;
  }, [onClose]);

  useEffect(() => {
    openFraction.set(
      withTiming(isOpen ? 1 : 0, {
        duration: MOTION_DURATION_MS,
        easing: isOpen ? Easing.out(Easing.cubic) : Easing.in(Easing.quad),
      }),
    );
  }, [isOpen, openFraction]);

  const panResponder = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, {dy}) => dy > DRAG_START_DISTANCE_DP,
        onPanResponderMove: (_, {dy}) => dragDistance.set(Math.max(dy, 0)),
        onPanResponderEnd: (_, {dy}) => {
          dragDistance.set(withTiming(0, {duration: MOTION_DURATION_MS}));
          if (dy > DRAG_DISMISS_DISTANCE_DP) {
            onCloseRef.current();
          }
        },
      }),
    [dragDistance],
  );

  const backdropStyle = useAnimatedStyle(() => ({opacity: openFraction.get()}));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY:
          (1 - openFraction.get()) * windowHeight + dragDistance.get(),
      },
    ],
  }));
  return {backdropStyle, panelStyle, dragHandlers: panResponder.panHandlers};
}
