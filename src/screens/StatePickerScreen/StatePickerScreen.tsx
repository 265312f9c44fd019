import type {ReactElement} from 'react';

import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenHeader} from '@/components/ScreenHeader';

export function StatePickerScreen(): ReactElement {
  return (
    <ScreenContainer>
      <ScreenHeader title="StatePicker" />
    </ScreenContainer>
  );
}
