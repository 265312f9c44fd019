import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';

import {mergeClassNames} from '@/theme/mergeClassNames';

/** Holds the primary action, below the scrolling content. */
export function ScreenFooter({
  className,
  ...viewProps
}: ViewProps): ReactElement {
  return (
    <View
      className={mergeClassNames('gap-2.5 px-gutter pb-3 pt-2', className)}
      {...viewProps}
    />
  );
}
