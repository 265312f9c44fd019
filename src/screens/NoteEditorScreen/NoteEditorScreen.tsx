import type {ReactElement} from 'react';

import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenHeader} from '@/components/ScreenHeader';

export function NoteEditorScreen(): ReactElement {
  return (
    <ScreenContainer>
      <ScreenHeader title="NoteEditor" />
    </ScreenContainer>
  );
}
