import type {ReactElement} from 'react';

import {
  LabeledButton,
  type LabeledButtonProps,
} from '@/components/LabeledButton';
import {mergeClassNames} from '@/theme/mergeClassNames';

/** Its narrow padding lets two share a row at 320 dp. */
export function PinActionButton({
  className,
  ...buttonProps
}: LabeledButtonProps): ReactElement {
  return (
    <LabeledButton
      variant="outline"
      isCompact
      maxFontSizeMultiplier={1.5}
      className={mergeClassNames('max-w-full grow gap-1.5 px-1', className)}
      {...buttonProps}
    />
  );
}
