import {useLayoutEffect, useRef, type ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';

/**
 * The `CellRendererComponent` of each FlashList whose data can shrink. FlashList
 * throws when a layout event arrives for an index that has since been removed:
 * https://github.com/Shopify/flash-list/issues/2291
 */
export function FlashListCell({
  onLayout,
  ...viewProps
}: ViewProps): ReactElement {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return (
    <View {...viewProps} onLayout={event => onLayoutRef.current?.(event)} />
  );
}
