import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {countActivePlaces} from '@/database/savedPlaceRepository';
import type {PlaceDetails} from '@/models/placeViews';
import {getPlaceDetails} from '@/services/placeService';

import {useServiceContext} from './useServiceContext';

/** The data is null while the place is not saved. */
export function usePlaceDetails(
  placeId: string,
): UseQueryResult<PlaceDetails | null> {
  const context = useServiceContext();
  return useQuery({
    queryKey: ['places', 'details', placeId],
    queryFn: () => getPlaceDetails(context, placeId),
  });
}

export function usePlaceCount(): UseQueryResult<number> {
  const {database} = useServiceContext();
  return useQuery({
    queryKey: ['places', 'count'],
    queryFn: () => countActivePlaces(database),
  });
}
