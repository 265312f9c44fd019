import {useEffect, useRef, useState, type ReactElement} from 'react';
import {View, type ScrollView} from 'react-native';

import {ScreenScrollView} from '@/components/ScreenScrollView';
import {ReadErrorBanner} from '@/components/StorageErrorBanner';
import {useSavedPlaceMatches} from '@/hooks/useAddressSearch';
import {findQueryProblem} from '@/models/addressQuery';
import type {StateCode} from '@/models/usStates';

import {AddPlaceCard} from './AddPlaceCard';
import {FirstUseHint} from './FirstUseHint';
import {ProviderResults} from './ProviderResults';
import {ProviderStatus} from './ProviderStatus';
import {SavedPlaceSection} from './SavedPlaceSection';
import {SearchBanners} from './SearchBanners';
import type {ProviderSearch, SearchStatus} from '../useProviderSearch';

const PAGE_SIZE = 12;
// Few enough that the provider's results start on the first screen.
const COLLAPSED_MATCH_COUNT = 3;
const STATUSES_WITHOUT_ADD_PLACE: SearchStatus[] = [
  'empty',
  'tooLong',
  'loading',
];

interface SearchPanelProps {
  stateCode: StateCode;
  query: string;
  search: ProviderSearch;
}

export function SearchPanel({
  stateCode,
  query,
  search,
}: SearchPanelProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [expansion, setExpansion] = useState<{
    query: string;
    rowCount: number;
  }>();
  const defaultRowCount = query === '' ? PAGE_SIZE : COLLAPSED_MATCH_COUNT;
  const rowCount =
    expansion?.query === query ? expansion.rowCount : defaultRowCount;
  const {
    data: savedMatches,
    isError,
    refetch,
  } = useSavedPlaceMatches(stateCode, query, rowCount);
  const isFirstUse =
    query === '' &&
    savedMatches?.query === '' &&
    savedMatches.places.length === 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({y: 0, animated: false});
  }, [query]);

  return (
    <ScreenScrollView
      ref={scrollViewRef}
      keyboardDismissMode="on-drag"
      contentContainerClassName="grow">
      <SearchBanners stateCode={stateCode} search={search} />
      {isError && (
        <View className="pt-5">
          <ReadErrorBanner onRetry={refetch} />
        </View>
      )}
      {isFirstUse && (
        <FirstUseHint
          stateCode={stateCode}
          isOffline={search.status === 'offline'}
        />
      )}
      {savedMatches && (
        <SavedPlaceSection
          matches={savedMatches}
          onShowMore={() =>
            setExpansion({query, rowCount: rowCount + PAGE_SIZE})
          }
        />
      )}
      {search.response?.results.length ? (
        <ProviderResults stateCode={stateCode} response={search.response} />
      ) : (
        query !== '' && (
          <ProviderStatus
            stateCode={stateCode}
            status={findQueryProblem(query) ?? search.status}
            onRetry={search.retry}
          />
        )
      )}
      {!STATUSES_WITHOUT_ADD_PLACE.includes(search.status) && (
        <AddPlaceCard stateCode={stateCode} query={query} />
      )}
    </ScreenScrollView>
  );
}
