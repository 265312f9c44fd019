import {useState} from 'react';
import {useWindowDimensions, type LayoutChangeEvent} from 'react-native';

import type {Size} from '@/models/mapCamera';

/** A view's size and its `onLayout` handler. The size is the window's until the first layout. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState<Size>(windowSize);
  return [
    size,
    ({nativeEvent: {layout}}) =>
      setSize({width: layout.width, height: layout.height}),
  ];
}
