import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';

import {
  listDeletedPlaces,
  listMatchingPlaces,
  type PageRange,
} from '@/database/placeListQueries';
import type {PlaceListCriteria} from '@/models/placeListCriteria';
import type {PlaceSummary} from '@/models/placeViews';

import {useServiceContext} from './useServiceContext';

const PAGE_SIZE = 50;

export interface PlaceList {
  /** The loaded pages; undefined until the first read succeeds. */
  places: PlaceSummary[] | undefined;
  hasNextPage: boolean;
  hasReadFailed: boolean;
  loadNextPage: () => void;
  retryRead: () => void;
}

// Each page reads one extra row, which shows whether another page follows.
function hasExtraRow(page: PlaceSummary[]): boolean {
  return page.length > PAGE_SIZE;
}

// The query's own `hasNextPage` is false while it shows the previous list.
function joinPages({
  pages,
}: {
  pages: PlaceSummary[][];
}): Pick<PlaceList, 'places' | 'hasNextPage'> {
  return {
    places: pages.flatMap(page => page.slice(0, PAGE_SIZE)),
    hasNextPage: pages.every(hasExtraRow),
  };
}

function usePlaceList(
  listKey: unknown,
  readPage: (pageRange: PageRange) => Promise<PlaceSummary[]>,
): PlaceList {
  const query = useInfiniteQuery({
    queryKey: ['places', 'list', listKey],
    queryFn: ({pageParam}) =>
      readPage({offset: pageParam, limit: PAGE_SIZE + 1}),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _, lastOffset) =>
      hasExtraRow(lastPage) ? lastOffset + PAGE_SIZE : null,
    select: joinPages,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return {
    places: query.data?.places,
    hasNextPage: query.data?.hasNextPage ?? false,
    hasReadFailed: query.isError,
    // Canceling a refetch would leave the earlier pages outdated.
    loadNextPage: () => query.fetchNextPage({cancelRefetch: false}),
    retryRead: query.refetch,
  };
}

export function useMatchingPlaces(criteria: PlaceListCriteria): PlaceList {
  const {database} = useServiceContext();
  return usePlaceList(criteria, pageRange =>
    listMatchingPlaces(database, criteria, pageRange),
  );
}

export function useDeletedPlaces(): PlaceList {
  const {database} = useServiceContext();
  return usePlaceList('deleted', pageRange =>
    listDeletedPlaces(database, pageRange),
  );
}
