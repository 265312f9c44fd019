import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactElement} from 'react';

import {AppText} from '@/components/AppText';
import {ScreenFooter} from '@/components/ScreenFooter';

import type {HandOff} from '../useHandOff';
import {ButtonPair} from './ButtonPair';

interface PlaceFooterProps {
  needsEntrance: boolean;
  isSaved: boolean;
  handOff: HandOff;
  onToggleSaved: () => void;
  onSetEntrance: () => void;
}

/** Leads to the Entrance Editor until the place has an entrance, and then to a map app. */
export function PlaceFooter({
  needsEntrance,
  isSaved,
  handOff,
  onToggleSaved,
  onSetEntrance,
}: PlaceFooterProps): ReactElement {
  if (needsEntrance) {
    return (
      <ScreenFooter>
        <ButtonPair
          secondary={{
            label: isSaved ? 'Saved' : 'Save',
            icon: isSaved ? BookmarkCheck : Bookmark,
            onPress: onToggleSaved,
          }}
          primary={{
            label: 'Set my entrance',
            icon: MapPin,
            onPress: onSetEntrance,
          }}
        />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter className="gap-1.5">
      <AppText
        aria-hidden
        variant="footnote"
        color="textSecondary"
        maxFontSizeMultiplier={1.3}
        className="text-center">
        {`Copy and Maps use ${handOff.targetName}`}
      </AppText>
      <ButtonPair
        secondary={{
          label: 'Copy',
          accessibilityLabel: `Copy coordinates of ${handOff.targetName}`,
          icon: Copy,
          onPress: handOff.copyCoordinates,
        }}
        primary={{
          label: 'Open in Maps',
          accessibilityLabel: `Open in Maps at ${handOff.targetName}`,
          icon: ExternalLink,
          onPress: handOff.openInMaps,
        }}
      />
    </ScreenFooter>
  );
}
