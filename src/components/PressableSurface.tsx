import type {ReactElement} from 'react';
import {Pressable, type PressableProps} from 'react-native';

import {mergeClassNames} from '@/theme/mergeClassNames';

/** The base of every control: it supplies the role and the pressed state. */
export function PressableSurface({
  className,
  ...pressableProps
}: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={mergeClassNames('active:opacity-60', className)}
      {...pressableProps}
    />
  );
}
