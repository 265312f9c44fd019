import Check from 'lucide-react-native/icons/check';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {PillChip} from '@/components/PillChip';
import {SectionHeading} from '@/components/SectionHeading';
import {useSettings} from '@/hooks/useSettings';
import {getStateName, type StateCode} from '@/models/usStates';

export function RecentStateChips({
  onSelect,
}: {
  onSelect: (stateCode: StateCode) => void;
}): ReactElement | null {
  const settings = useSettings();
  // Fixed at mount, so that a selection does not move the list while the sheet closes.
  const [recentStates] = useState(settings.recentStates);
  if (recentStates.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title="Recent" />
      <View className="flex-row flex-wrap gap-x-2">
        {recentStates.map(stateCode => {
          const isSelected = stateCode === settings.selectedState;
          return (
            <PillChip
              key={stateCode}
              label={getStateName(stateCode)}
              icon={isSelected ? Check : undefined}
              isSelected={isSelected}
              onPress={() => onSelect(stateCode)}
            />
          );
        })}
      </View>
    </>
  );
}
