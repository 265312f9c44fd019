import {useQuery} from '@tanstack/react-query';

import {listOtherDoors} from '@/database/otherDoorsQuery';
import type {PlaceSummary} from '@/models/placeViews';
import type {PlaceAddress} from '@/models/savedPlace';

import {useServiceContext} from './useServiceContext';

export function useOtherDoors(address: PlaceAddress): PlaceSummary[] {
  const {database} = useServiceContext();
  const {data = []} = useQuery({
    queryKey: ['places', 'otherDoors', address],
    queryFn: () => listOtherDoors(database, address),
  });
  return data;
}
