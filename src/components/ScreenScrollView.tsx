import type {ReactElement, Ref} from 'react';
import {ScrollView, type ScrollViewProps} from 'react-native';

import {mergeClassNames} from '@/theme/mergeClassNames';

interface ScreenScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** Scrolling content inside the gutters. Its controls work while the keyboard is open. */
export function ScreenScrollView({
  contentContainerClassName,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={mergeClassNames(
        'px-gutter pb-4',
        contentContainerClassName,
      )}
      {...scrollViewProps}
    />
  );
}
