import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {AppIcon} from '@/components/AppIcon';
import {AppText} from '@/components/AppText';
import {EmptyState} from '@/components/EmptyState';
import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {SearchField} from '@/components/SearchField';
import {SectionHeading} from '@/components/SectionHeading';
import {SaveErrorBanner} from '@/components/StorageErrorBanner';
import {useServiceMutation} from '@/hooks/useServiceMutation';
import {useSettings} from '@/hooks/useSettings';
import {SheetScreen} from '@/modals/SheetScreen';
import {filterStates} from '@/models/stateFilter';
import {getStateName, type StateCode} from '@/models/usStates';
import type {StackScreenProps} from '@/navigation/routes';
import {selectState} from '@/services/settingsService';

import {RecentStateChips} from './components/RecentStateChips';

export function StatePickerScreen({
  navigation,
}: StackScreenProps<'StatePicker'>): ReactElement {
  const {selectedState} = useSettings();
  const [filterText, setFilterText] = useState('');
  const selectMutation = useServiceMutation(selectState);
  const stateCodes = filterStates(filterText);
  const isFiltering = filterText.trim() !== '';

  function handleSelect(stateCode: StateCode): void {
    if (!selectMutation.isPending && !selectMutation.isSuccess) {
      selectMutation.mutate(stateCode, {onSuccess: () => navigation.goBack()});
    }
  }

  function selectFirstMatch(): void {
    if (isFiltering && stateCodes[0]) {
      handleSelect(stateCodes[0]);
    }
  }

  return (
    <SheetScreen title="Choose a state" isFullHeight>
      <View className="gap-2 px-gutter pb-1 pt-1.5">
        <SearchField
          label="Filter states"
          placeholder="Name or abbreviation"
          enterKeyHint="done"
          value={filterText}
          onChangeText={setFilterText}
          onSubmitEditing={selectFirstMatch}
        />
        {selectMutation.isError && <SaveErrorBanner />}
      </View>
      <ScreenScrollView keyboardDismissMode="on-drag">
        {!isFiltering && (
          <>
            <RecentStateChips onSelect={handleSelect} />
            <SectionHeading title="All states" />
          </>
        )}
        {stateCodes.map(stateCode => (
          <ListRow
            key={stateCode}
            role="radio"
            aria-label={getStateName(stateCode)}
            aria-checked={stateCode === selectedState}
            title={getStateName(stateCode)}
            accessory={
              <>
                {stateCode === selectedState && (
                  <AppIcon icon={Check} color="personal" size={20} />
                )}
                <AppText variant="label" color="textSecondary">
                  {stateCode}
                </AppText>
              </>
            }
            onPress={() => handleSelect(stateCode)}
          />
        ))}
        {stateCodes.length === 0 && (
          <EmptyState
            illustration={<IconTile icon={SearchX} tone="neutral" isLarge />}
            title="No state matches"
            message="Check the spelling. Doormark covers the 50 states and DC."
          />
        )}
      </ScreenScrollView>
    </SheetScreen>
  );
}
