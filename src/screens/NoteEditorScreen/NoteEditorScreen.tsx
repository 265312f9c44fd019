import type {ReactElement} from 'react';

import {PendingReadScreen} from '@/components/PendingReadScreen';
import {useNoteDraft} from '@/hooks/useNoteDraft';
import {usePlaceDetails} from '@/hooks/usePlaces';
import type {StackScreenProps} from '@/navigation/routes';

import {NoteEditor} from './components/NoteEditor';

export function NoteEditorScreen({
  route,
}: StackScreenProps<'NoteEditor'>): ReactElement {
  const {address} = route.params;
  const detailsQuery = usePlaceDetails(address.id);
  const draftQuery = useNoteDraft(address);
  if (detailsQuery.data === undefined || draftQuery.data === undefined) {
    return (
      <PendingReadScreen
        title="Private note"
        query={detailsQuery.isError ? detailsQuery : draftQuery}
      />
    );
  }
  return (
    <NoteEditor
      address={address}
      details={detailsQuery.data}
      draft={draftQuery.data}
    />
  );
}
