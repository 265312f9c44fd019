import SearchX from 'lucide-react-native/icons/search-x';
import Star from 'lucide-react-native/icons/star';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {EmptyState} from '@/components/EmptyState';
import {IconTile} from '@/components/IconTile';
import {LabeledButton} from '@/components/LabeledButton';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import type {PlaceListCriteria} from '@/models/placeListCriteria';

interface NoMatchingPlacesProps {
  criteria: PlaceListCriteria;
  onClearFilters: () => void;
}

export function NoMatchingPlaces({
  criteria: {filterText, isFavoritesOnly},
  onClearFilters,
}: NoMatchingPlacesProps): ReactElement {
  const {icon, title, message} =
    isFavoritesOnly && filterText.trim() === ''
      ? {
          icon: Star,
          title: 'No favorites yet',
          message: 'Open a place and tap the star beside its name.',
        }
      : {
          icon: SearchX,
          title: isFavoritesOnly ? 'No favorites match' : 'No places match',
          message: 'Check the spelling or try fewer words.',
        };
  useAnnouncement(title);
  return (
    <View className="px-gutter">
      <EmptyState
        illustration={<IconTile icon={icon} tone="neutral" isLarge />}
        title={title}
        message={message}>
        <LabeledButton
          label="Show all places"
          variant="secondary"
          isCompact
          onPress={onClearFilters}
        />
      </EmptyState>
    </View>
  );
}
