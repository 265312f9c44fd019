import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {IconButton} from '@/components/IconButton';
import {MapToolbar} from '@/components/map/MapToolbar';
import {overlayStyles} from '@/components/map/overlayStyles';
import type {MapDisplay} from '@/components/map/useMapDisplay';
import {useIsCompactWindow} from '@/hooks/useIsCompactWindow';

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
  const isCompact = useIsCompactWindow();
  return (
    <MapToolbar display={display}>
      <IconButton
        isFloating
        icon={ArrowLeft}
        label="Back"
        onPress={navigation.goBack}
      />
      <View
        style={overlayStyles.decoration}
        className="min-h-12 flex-1 justify-center pl-1">
        {display.isFallback && !isCompact && (
          <AppText
            variant="footnote"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}>
            Map unavailable
          </AppText>
        )}
      </View>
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
