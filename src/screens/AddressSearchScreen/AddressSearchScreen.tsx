import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {LightStatusBar} from '@/components/LightStatusBar';
import {SearchField} from '@/components/SearchField';
import {TabScreenContainer} from '@/components/TabScreenContainer';
import {TabScreenTitle} from '@/components/TabScreenTitle';
import {useSettings} from '@/hooks/useSettings';
import {normalizeQuery} from '@/models/addressQuery';

import {NoStatePanel} from './components/NoStatePanel';
import {SearchPanel} from './components/SearchPanel';
import {StateButton} from './components/StateButton';
import {useProviderSearch} from './useProviderSearch';

export function AddressSearchScreen(): ReactElement {
  const navigation = useNavigation();
  const {selectedState} = useSettings();
  const [queryText, setQueryText] = useState('');
  const query = normalizeQuery(queryText);
  const search = useProviderSearch(selectedState, query);
  const openStatePicker = (): void => navigation.navigate('StatePicker');

  return (
    <TabScreenContainer>
      {/* Only the top half, because the iOS keyboard is translucent. */}
      <View className="absolute inset-x-0 top-0 h-1/2 bg-header" />
      <LightStatusBar />
      <TabScreenTitle
        title="Search"
        color="onFill"
        accessory={
          <StateButton stateCode={selectedState} onPress={openStatePicker} />
        }
      />
      <SearchField
        label="Search an address"
        placeholder={
          selectedState ? 'House number and street' : 'Choose a state first'
        }
        autoCapitalize="words"
        isLocked={!selectedState}
        isLoading={search.isSearching}
        value={queryText}
        onChangeText={setQueryText}
        className="mx-gutter mb-5 mt-1 min-h-14 bg-surfaceRaised"
      />
      <View className="flex-1 overflow-hidden rounded-t-panel bg-surface">
        {selectedState ? (
          <SearchPanel
            key={selectedState}
            stateCode={selectedState}
            query={query}
            search={search}
          />
        ) : (
          <NoStatePanel
            isOffline={search.status === 'offline'}
            onChooseState={openStatePicker}
          />
        )}
      </View>
    </TabScreenContainer>
  );
}
