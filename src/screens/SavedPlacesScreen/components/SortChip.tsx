import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Clock from 'lucide-react-native/icons/clock';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {useState, type ReactElement} from 'react';

import {PillChip} from '@/components/PillChip';
import {showSaveErrorToast} from '@/components/showToast';
import {useServiceMutation} from '@/hooks/useServiceMutation';
import {useSettings} from '@/hooks/useSettings';
import {OptionSheet, type SheetOption} from '@/modals/OptionSheet';
import type {PlaceSortOrder} from '@/models/settings';
import {saveSettings} from '@/services/settingsService';

const SORT_OPTIONS: Record<PlaceSortOrder, SheetOption<PlaceSortOrder>> = {
  lastVisited: {value: 'lastVisited', title: 'Last visited', icon: Clock},
  name: {value: 'name', title: 'Name', icon: ArrowDownAZ},
  nearest: {
    value: 'nearest',
    title: 'Nearest',
    subtitle: 'Your location stays on this phone',
    icon: LocateFixed,
  },
};

export function SortChip({isLocating}: {isLocating: boolean}): ReactElement {
  const {placeSortOrder} = useSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const settingsMutation = useServiceMutation(saveSettings, {
    onError: showSaveErrorToast,
  });
  const label = isLocating ? 'Locating…' : SORT_OPTIONS[placeSortOrder].title;
  return (
    <>
      <PillChip
        label={label}
        accessibilityLabel={`Sort: ${label}`}
        icon={ArrowDownUp}
        trailingIcon={ChevronDown}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        title="Sort by"
        isOpen={isSheetOpen}
        options={Object.values(SORT_OPTIONS)}
        selectedValue={placeSortOrder}
        onSelect={sortOrder =>
          settingsMutation.mutate({placeSortOrder: sortOrder})
        }
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
