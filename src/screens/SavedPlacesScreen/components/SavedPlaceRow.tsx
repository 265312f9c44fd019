import {isEqual} from 'es-toolkit';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {memo, useRef, type ReactElement} from 'react';
import {View} from 'react-native';
import {Pressable} from 'react-native-gesture-handler';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import {AppIcon} from '@/components/AppIcon';
import {AppText} from '@/components/AppText';
import {PlaceSummaryContent} from '@/components/PlaceSummaryContent';
import type {PlaceSummary} from '@/models/placeViews';
import {mergeClassNames} from '@/theme/mergeClassNames';

const ACCESSIBILITY_ACTIONS = [{name: 'delete', label: 'Delete'}];

interface SavedPlaceRowProps {
  place: PlaceSummary;
  trailingText: string | undefined;
  onOpen: (place: PlaceSummary) => void;
  onRequestDeletion: (place: PlaceSummary) => void;
}

function renderDeleteAction(): ReactElement {
  return (
    <View
      aria-hidden
      className="min-w-24 items-center justify-center gap-1 bg-dangerFill px-4">
      <AppIcon icon={Trash2} color="onFill" />
      <AppText variant="label" color="onFill">
        Delete
      </AppText>
    </View>
  );
}

function SwipeableRow({
  place,
  trailingText,
  onOpen,
  onRequestDeletion,
}: SavedPlaceRowProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableWillOpen={() => {
        // A row that stayed open would be recycled for another place.
        swipeableRef.current?.close();
        onRequestDeletion(place);
      }}>
      {/* Unlike React Native's Pressable, this one is always canceled by the swipe. */}
      <Pressable
        role="button"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onRequestDeletion(place)}
        onPress={() => onOpen(place)}>
        {({pressed}) => (
          <View
            className={mergeClassNames(
              'px-gutter',
              pressed ? 'bg-surfaceMuted' : 'bg-surface',
            )}>
            <PlaceSummaryContent place={place} trailingText={trailingText} />
          </View>
        )}
      </Pressable>
    </ReanimatedSwipeable>
  );
}

// After a visit or a deletion, each shifted row gets a new but equal `place` object.
export const SavedPlaceRow = memo(SwipeableRow, isEqual);
