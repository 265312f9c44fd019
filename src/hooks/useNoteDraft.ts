import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import type {NoteDraft} from '@/models/noteDraft';
import type {PlaceAddress} from '@/models/savedPlace';
import {findPlaceDraft} from '@/services/noteService';

import {useServiceContext} from './useServiceContext';

export function useNoteDraft(
  address: PlaceAddress,
): UseQueryResult<NoteDraft | null> {
  const {database} = useServiceContext();
  return useQuery({
    queryKey: ['places', 'noteDraft', address],
    queryFn: () => findPlaceDraft(database, address),
  });
}
