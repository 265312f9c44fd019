import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type {ReactElement} from 'react';

import {IconButton} from '@/components/IconButton';
import {MapToolbar} from '@/components/map/MapToolbar';
import type {MapDisplay} from '@/components/map/useMapDisplay';

export interface PlaceToolbarProps {
  display: MapDisplay;
  isSaved: boolean;
  onToggleSaved: () => void;
  onOpenMenu: () => void;
}

export function PlaceToolbar({
  display,
  isSaved,
  onToggleSaved,
  onOpenMenu,
}: PlaceToolbarProps): ReactElement {
  const navigation = useNavigation();
  return (
    <MapToolbar display={display}>
      <IconButton
        isFloating
        icon={ArrowLeft}
        label="Back"
        onPress={navigation.goBack}
        className="mr-auto"
      />
      <IconButton
        isFloating
        icon={Bookmark}
        label={isSaved ? 'Unsave place' : 'Save place'}
        color={isSaved ? 'personal' : 'text'}
        isFilled={isSaved}
        onPress={onToggleSaved}
      />
      <IconButton
        isFloating
        icon={Ellipsis}
        label="More actions"
        onPress={onOpenMenu}
      />
    </MapToolbar>
  );
}
