import type {ReactElement} from 'react';

import {PendingReadScreen} from '@/components/PendingReadScreen';
import {usePlaceDetails} from '@/hooks/usePlaces';
import type {StackScreenProps} from '@/navigation/routes';

import {EntranceEditor} from './components/EntranceEditor';

export function EntranceEditorScreen({
  route: {params},
}: StackScreenProps<'EntranceEditor'>): ReactElement {
  const detailsQuery = usePlaceDetails(params.address.id);
  if (detailsQuery.data === undefined) {
    return <PendingReadScreen title="My entrance" query={detailsQuery} />;
  }
  return (
    <EntranceEditor
      {...params}
      initialEntrance={detailsQuery.data?.entrance ?? null}
    />
  );
}
