import Star from 'lucide-react-native/icons/star';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {PillChip} from '@/components/PillChip';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {SearchField} from '@/components/SearchField';
import {ReadErrorBanner} from '@/components/StorageErrorBanner';
import {TabScreenContainer} from '@/components/TabScreenContainer';
import {TabScreenTitle} from '@/components/TabScreenTitle';
import {useMatchingPlaces, type PlaceList} from '@/hooks/usePlaceLists';
import {usePlaceCount} from '@/hooks/usePlaces';
import {useSettings} from '@/hooks/useSettings';
import {MAX_FILTER_LENGTH} from '@/models/placeListCriteria';
import {formatCount, formatNumber} from '@/models/text';

import {NoMatchingPlaces} from './components/NoMatchingPlaces';
import {NoSavedPlaces} from './components/NoSavedPlaces';
import {PositionFailureBanner} from './components/PositionFailureBanner';
import {SavedPlaceList} from './components/SavedPlaceList';
import {SortChip} from './components/SortChip';
import {useNearestOrigin} from './useNearestOrigin';

/** "3" or "50+". An exact count would scan every place on each keystroke. */
function formatMatchCount({places = [], hasNextPage}: PlaceList): string {
  return `${formatNumber(places.length)}${hasNextPage ? '+' : ''}`;
}

export function SavedPlacesScreen(): ReactElement {
  const sortOrder = useSettings().placeSortOrder;
  const [filterText, setFilterText] = useState('');
  const [isFavoritesOnly, setIsFavoritesOnly] = useState(false);
  const origin = useNearestOrigin(sortOrder === 'nearest');
  const criteria = {
    filterText,
    isFavoritesOnly,
    sortOrder,
    origin: origin.coordinates,
  };
  const list = useMatchingPlaces(criteria);
  const countQuery = usePlaceCount();
  const placeCount = countQuery.data ?? 0;
  const isFiltered = isFavoritesOnly || filterText !== '';

  function clearFilters(): void {
    setFilterText('');
    setIsFavoritesOnly(false);
  }

  // The empty state has no filter controls, and a leftover filter would hide the next place.
  if (countQuery.data === 0 && isFiltered) {
    clearFilters();
  }

  return (
    <TabScreenContainer>
      <TabScreenTitle
        title="Saved"
        accessory={
          placeCount > 0 && (
            <AppText
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={1.3}
              className="shrink text-right">
              {isFiltered && list.places && `${formatMatchCount(list)} of `}
              {formatCount(placeCount, 'place')}
            </AppText>
          )
        }
      />
      {placeCount > 0 && (
        <View className="gap-2 px-gutter">
          <SearchField
            label="Filter saved places"
            placeholder="Name, address or note"
            maxLength={MAX_FILTER_LENGTH}
            value={filterText}
            onChangeText={setFilterText}
          />
          <ScreenScrollView
            horizontal
            alwaysBounceHorizontal={false}
            showsHorizontalScrollIndicator={false}
            className="-mx-gutter grow-0"
            contentContainerClassName="gap-2 pb-0">
            <SortChip isLocating={origin.isLocating} />
            <PillChip
              label="Favorites"
              icon={Star}
              isSelected={isFavoritesOnly}
              onPress={() => setIsFavoritesOnly(!isFavoritesOnly)}
            />
          </ScreenScrollView>
        </View>
      )}
      {(list.hasReadFailed || countQuery.isError) && (
        <View className="px-gutter py-2">
          <ReadErrorBanner
            onRetry={() => {
              list.retryRead();
              countQuery.refetch();
            }}
          />
        </View>
      )}
      {countQuery.data === 0 && <NoSavedPlaces />}
      {placeCount > 0 && list.places && (
        <SavedPlaceList
          places={list.places}
          criteria={criteria}
          header={
            origin.failure && (
              <PositionFailureBanner
                failure={origin.failure}
                onRetry={origin.retryPosition}
              />
            )
          }
          emptyState={
            isFiltered ? (
              <NoMatchingPlaces
                criteria={criteria}
                onClearFilters={clearFilters}
              />
            ) : null
          }
          onEndReached={list.loadNextPage}
        />
      )}
    </TabScreenContainer>
  );
}
