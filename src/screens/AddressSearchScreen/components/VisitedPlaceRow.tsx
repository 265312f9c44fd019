import type {ReactElement} from 'react';

import {PlaceSummaryContent} from '@/components/PlaceSummaryContent';
import {PressableSurface} from '@/components/PressableSurface';
import {formatCompactDate} from '@/models/dateFormats';
import type {PlaceSummary} from '@/models/placeViews';

interface VisitedPlaceRowProps {
  place: PlaceSummary;
  onPress: (place: PlaceSummary) => void;
}

export function VisitedPlaceRow({
  place,
  onPress,
}: VisitedPlaceRowProps): ReactElement {
  return (
    <PressableSurface onPress={() => onPress(place)}>
      <PlaceSummaryContent
        place={place}
        trailingText={
          place.lastVisitedAt
            ? formatCompactDate(place.lastVisitedAt)
            : undefined
        }
      />
    </PressableSurface>
  );
}
