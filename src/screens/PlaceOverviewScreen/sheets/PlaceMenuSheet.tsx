import {compact} from 'es-toolkit';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';

import {LAYER_ICONS} from '@/components/EntrancePin';
import {ListRow} from '@/components/ListRow';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {ModalSheet} from '@/modals/ModalSheet';

interface PlaceMenuSheetProps {
  isOpen: boolean;
  title: string;
  isSaved: boolean;
  onClose: () => void;
  onRename: () => void;
  onAddDoor: () => void;
  onContribute: () => void;
  onUnsave: () => void;
}

export function PlaceMenuSheet({
  isSaved,
  onRename,
  onAddDoor,
  onContribute,
  onUnsave,
  ...sheetProps
}: PlaceMenuSheetProps): ReactElement {
  const rows = compact([
    {title: 'Rename', icon: Pencil, onPress: onRename},
    // Without a saved first door, "another" would be the only one.
    isSaved && {
      title: 'Add another door here',
      icon: MapPinPlus,
      onPress: onAddDoor,
    },
    {
      title: 'Contribute',
      subtitle: 'Share or correct the community pin',
      icon: LAYER_ICONS.community,
      onPress: onContribute,
    },
    isSaved && {
      title: 'Unsave',
      icon: BookmarkX,
      isDestructive: true,
      onPress: onUnsave,
    },
  ]);
  return (
    <ModalSheet {...sheetProps}>
      <ScreenScrollView>
        {rows.map((row, index) => (
          <ListRow
            key={row.title}
            aria-label={row.title}
            accessory={null}
            className={index === rows.length - 1 ? 'border-b-0' : undefined}
            {...row}
          />
        ))}
      </ScreenScrollView>
    </ModalSheet>
  );
}
