import {clamp} from 'es-toolkit';
import {useEffect, useRef, useState, type RefObject} from 'react';
import type {LayoutChangeEvent, ScrollView} from 'react-native';

type LayoutHandler = (event: LayoutChangeEvent) => void;

interface ScrollIntoView {
  scrollViewProps: {ref: RefObject<ScrollView | null>; onLayout: LayoutHandler};
  /** For the target, which must be a direct child of the scroll view. */
  onTargetLayout: LayoutHandler;
}

/**
 * Keeps a field and its messages visible when the keyboard or large text leaves
 * little height. Of a target that does not fit, it shows the top.
 */
export function useScrollIntoView({isEnabled = true} = {}): ScrollIntoView {
  const ref = useRef<ScrollView>(null);
  const [visibleHeight, setVisibleHeight] = useState(Infinity);
  const [target, setTarget] = useState({y: 0, height: 0});
  const offset = clamp(target.y + target.height - visibleHeight, 0, target.y);

  useEffect(() => {
    if (isEnabled) {
      ref.current?.scrollTo({y: offset, animated: false});
    }
  }, [isEnabled, offset]);

  return {
    scrollViewProps: {
      ref,
      onLayout: ({nativeEvent}) => setVisibleHeight(nativeEvent.layout.height),
    },
    onTargetLayout: ({nativeEvent}) => setTarget(nativeEvent.layout),
  };
}
