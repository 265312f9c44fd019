import type {ReactElement} from 'react';

import {LabeledButton} from '@/components/LabeledButton';
import {SectionHeading} from '@/components/SectionHeading';
import type {SavedPlaceMatches} from '@/hooks/useAddressSearch';
import {useOpenPlace} from '@/hooks/useOpenPlace';

import {VisitedPlaceRow} from './VisitedPlaceRow';

interface SavedPlaceSectionProps {
  matches: SavedPlaceMatches;
  onShowMore: () => void;
}

export function SavedPlaceSection({
  matches: {query, places, hasMore},
  onShowMore,
}: SavedPlaceSectionProps): ReactElement | null {
  const openPlace = useOpenPlace();
  if (places.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading
        title={query === '' ? 'Recently visited' : 'Your saved places'}
      />
      {places.map(place => (
        <VisitedPlaceRow key={place.id} place={place} onPress={openPlace} />
      ))}
      {hasMore && (
        <LabeledButton
          label="Show more saved places"
          variant="link"
          isCompact
          onPress={onShowMore}
        />
      )}
    </>
  );
}
