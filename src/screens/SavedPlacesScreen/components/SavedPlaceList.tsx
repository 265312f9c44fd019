import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {Keyboard} from 'react-native';

import {FlashListCell} from '@/components/FlashListCell';
import {useOpenPlace} from '@/hooks/useOpenPlace';
import {useRerenderOnNewDay} from '@/hooks/useRerenderOnNewDay';
import {DeletePlaceSheet} from '@/modals/DeletePlaceSheet';
import type {Coordinates} from '@/models/coordinates';
import {formatCompactDate} from '@/models/dateFormats';
import {calculateDistanceMeters, formatDistance} from '@/models/geometry';
import type {PlaceListCriteria} from '@/models/placeListCriteria';
import type {PlaceSummary} from '@/models/placeViews';
import {getAddressCoordinates} from '@/models/savedPlace';

import {SavedPlaceRow} from './SavedPlaceRow';

interface SavedPlaceListProps {
  places: PlaceSummary[];
  criteria: PlaceListCriteria;
  header: ReactElement | null;
  emptyState: ReactElement | null;
  onEndReached: () => void;
}

function formatTrailingText(
  place: PlaceSummary,
  origin: Coordinates | null,
): string | undefined {
  if (origin) {
    return formatDistance(
      calculateDistanceMeters(origin, getAddressCoordinates(place)),
    );
  }
  return place.lastVisitedAt
    ? formatCompactDate(place.lastVisitedAt)
    : undefined;
}

export function SavedPlaceList({
  places,
  criteria: {filterText, isFavoritesOnly, sortOrder, origin},
  header,
  emptyState,
  onEndReached,
}: SavedPlaceListProps): ReactElement {
  const openPlace = useOpenPlace();
  const listRef = useRef<FlashListRef<PlaceSummary>>(null);
  // The place outlives `isSheetOpen`, so the sheet keeps its title while it closes.
  const [placeToDelete, setPlaceToDelete] = useState<PlaceSummary | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const requestDeletion = useCallback((place: PlaceSummary) => {
    setPlaceToDelete(place);
    setIsSheetOpen(true);
  }, []);

  // Each position differs a little from the last, which alone must not scroll the list.
  const nearestPlaceId = origin && places[0]?.id;

  useRerenderOnNewDay();
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [filterText, isFavoritesOnly, sortOrder, nearestPlaceId]);

  return (
    <>
      <FlashList
        ref={listRef}
        testID="saved-place-list"
        data={places}
        keyExtractor={({id}) => id}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        // It would follow a just-visited place to the top, or hide a new first row.
        maintainVisibleContentPosition={{disabled: true}}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        CellRendererComponent={FlashListCell}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        renderItem={({item: place}) => (
          <SavedPlaceRow
            place={place}
            trailingText={formatTrailingText(place, origin)}
            onOpen={openPlace}
            onRequestDeletion={requestDeletion}
          />
        )}
      />
      {placeToDelete && (
        <DeletePlaceSheet
          isOpen={isSheetOpen}
          place={placeToDelete}
          actionLabel="Delete"
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
