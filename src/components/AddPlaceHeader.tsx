import type {ReactElement} from 'react';

import {AppText} from './AppText';
import {ScreenHeader} from './ScreenHeader';

export function AddPlaceHeader({
  stepNumber,
}: {
  stepNumber: 1 | 2;
}): ReactElement {
  return (
    <ScreenHeader
      title="Add a place"
      isModal={stepNumber === 1}
      accessory={
        <AppText
          variant="label"
          color="textSecondary"
          maxFontSizeMultiplier={1.3}>
          {`Step ${stepNumber} of 2`}
        </AppText>
      }
    />
  );
}
