import {compact} from 'es-toolkit';
import Building2 from 'lucide-react-native/icons/building-2';
import Star from 'lucide-react-native/icons/star';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useIsTextLarge} from '@/hooks/useIsTextLarge';
import {formatPlaceSubtitle} from '@/models/placeSubtitle';
import type {PlaceSummary} from '@/models/placeViews';

import {AppIcon} from './AppIcon';
import {AppText} from './AppText';
import {LAYER_ICONS} from './EntrancePin';
import {IconTile} from './IconTile';

interface PlaceSummaryContentProps {
  place: PlaceSummary;
  /** Short text at the end of the first line, such as a date or a distance. */
  trailingText?: string;
}

/** The content of a saved place's list row. The list supplies the pressable. */
export function PlaceSummaryContent({
  place,
  trailingText,
}: PlaceSummaryContentProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const detailText = compact([place.entranceLabel, place.noteExcerpt])
    .join(' · ')
    .replace(/\s+/g, ' ');
  return (
    <View className="flex-row gap-3 border-b border-border py-3">
      {!isTextLarge && (
        <View className="pt-0.5">
          {place.hasEntrance ? (
            <IconTile icon={LAYER_ICONS.personal} tone="personal" />
          ) : (
            <IconTile icon={Building2} tone="neutral" />
          )}
        </View>
      )}
      <View className="flex-1">
        <View className="flex-row items-center gap-3">
          <View className="flex-1 flex-row items-center gap-1.5">
            {/* The doors of one complex differ only at the end of their names. */}
            <AppText
              variant="headline"
              numberOfLines={isTextLarge ? 3 : 2}
              className="shrink">
              {place.customName}
            </AppText>
            {place.favorite && (
              <View role="img" aria-label="Favorite">
                <AppIcon icon={Star} color="favorite" size={16} isFilled />
              </View>
            )}
          </View>
          {trailingText ? (
            <AppText
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={1.3}>
              {trailingText}
            </AppText>
          ) : null}
        </View>
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={isTextLarge ? 2 : 1}>
          {formatPlaceSubtitle({...place, postcode: null}, place.customName)}
        </AppText>
        {detailText ? (
          <AppText variant="caption" numberOfLines={1} className="pt-1">
            {detailText}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}
