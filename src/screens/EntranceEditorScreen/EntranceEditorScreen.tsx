import type {ReactElement} from 'react';

import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenHeader} from '@/components/ScreenHeader';

export function EntranceEditorScreen(): ReactElement {
  return (
    <ScreenContainer>
      <ScreenHeader title="EntranceEditor" />
    </ScreenContainer>
  );
}
