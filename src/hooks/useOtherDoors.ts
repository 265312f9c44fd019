import {useQuery, type UseMutationResult} from '@tanstack/react-query';

import {listOtherDoors} from '@/database/otherDoorsQuery';
import type {PlaceSummary} from '@/models/placeViews';
import type {PlaceAddress} from '@/models/savedPlace';

import {useServiceContext} from './useServiceContext';
import {useServiceMutation} from './useServiceMutation';

export function useOtherDoors(address: PlaceAddress): PlaceSummary[] {
  const {database} = useServiceContext();
  const {data = []} = useQuery({
    queryKey: ['places', 'otherDoors', address],
    queryFn: () => listOtherDoors(database, address),
  });
  return data;
}

/** Reads the same list on request, for an address that is known only after a tap. */
export function useOtherDoorsLookup(): UseMutationResult<
  PlaceSummary[],
  Error,
  PlaceAddress
> {
  return useServiceMutation(({database}, address) =>
    listOtherDoors(database, address),
  );
}
