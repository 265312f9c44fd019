import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import UserPen from 'lucide-react-native/icons/user-pen';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {IconButton} from '@/components/IconButton';
import {ApproximateLocationTag, InlineTag} from '@/components/InlineTag';
import {useIsCompactWindow} from '@/hooks/useIsCompactWindow';
import {formatPlaceSubtitle} from '@/models/placeSubtitle';
import type {PlaceAddress} from '@/models/savedPlace';
import {countCharacters} from '@/models/text';

// A longer name in the title size would push the entrance and note out of view.
const MAX_TITLE_SIZE_NAME_LENGTH = 40;

interface PlaceHeadingProps {
  address: PlaceAddress;
  name: string;
  isFavorite: boolean;
  hasEntrance: boolean;
  onRename: () => void;
  onToggleFavorite: () => void;
}

export function PlaceHeading({
  address,
  name,
  isFavorite,
  hasEntrance,
  onRename,
  onToggleFavorite,
}: PlaceHeadingProps): ReactElement {
  const isUserAdded = address.providerRef === null;
  const hasSmallName =
    useIsCompactWindow() || countCharacters(name) > MAX_TITLE_SIZE_NAME_LENGTH;
  return (
    <View className="gap-1.5">
      <View className="gap-0.5">
        <View className="-my-2.5 -mr-3 flex-row items-start">
          <AppText
            role="heading"
            variant={hasSmallName ? 'headline' : 'title'}
            maxFontSizeMultiplier={1.5}
            className="flex-1 py-2.5">
            {name}
          </AppText>
          <IconButton
            icon={Pencil}
            label="Rename"
            color="textSecondary"
            onPress={onRename}
          />
          <IconButton
            icon={Star}
            label={isFavorite ? 'Remove from favorites' : 'Add to favorites'}
            color={isFavorite ? 'favorite' : 'textSecondary'}
            isFilled={isFavorite}
            onPress={onToggleFavorite}
          />
        </View>
        <AppText variant="caption" color="textSecondary" style={styles.address}>
          {formatPlaceSubtitle(address, name)}
        </AppText>
      </View>
      {isUserAdded && <InlineTag icon={UserPen} label="Added by you" />}
      {!isUserAdded && !hasEntrance && <ApproximateLocationTag />}
    </View>
  );
}

// The address line overlaps the lower edge of both buttons' touch targets.
const styles = StyleSheet.create({address: {pointerEvents: 'none'}});
