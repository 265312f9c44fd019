import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {mergeClassNames} from '@/theme/mergeClassNames';
import {MOTION_DURATION_MS} from '@/theme/tokens';

const THUMB_TRAVEL_DP = 20;

/** The look of a switch. The enclosing row is the control, so its whole width is the target. */
export function SwitchIndicator({isOn}: {isOn: boolean}): ReactElement {
  const offsetDp = isOn ? THUMB_TRAVEL_DP : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(offsetDp, {duration: MOTION_DURATION_MS})},
    ],
  }));
  return (
    <View
      aria-hidden
      className={mergeClassNames(
        'h-[32px] w-[52px] items-start rounded-full p-[3px]',
        isOn ? 'bg-primary' : 'bg-textSecondary/70',
      )}>
      <Animated.View style={thumbStyle}>
        <View className="h-[26px] w-[26px] rounded-full bg-onFill" />
      </Animated.View>
    </View>
  );
}
