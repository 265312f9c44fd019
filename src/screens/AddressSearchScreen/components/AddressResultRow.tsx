import Building2 from 'lucide-react-native/icons/building-2';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {SearchResult} from '@/api/searchApi';
import {AppIcon} from '@/components/AppIcon';
import {AppText} from '@/components/AppText';
import {LAYER_ICONS} from '@/components/EntrancePin';
import {IconTile} from '@/components/IconTile';
import {ApproximateLocationTag, InlineTag} from '@/components/InlineTag';
import {PressableSurface} from '@/components/PressableSurface';
import {formatLocality, formatStreetLine} from '@/models/addressFormats';

interface AddressResultRowProps {
  result: SearchResult;
  unitNumber: string | null;
  onPress: () => void;
}

export function AddressResultRow({
  result,
  unitNumber,
  onPress,
}: AddressResultRowProps): ReactElement {
  return (
    <PressableSurface
      onPress={onPress}
      className="flex-row items-center gap-3 border-b border-border py-3">
      <IconTile icon={Building2} tone="neutral" />
      <View className="flex-1">
        <AppText variant="headline">
          {formatStreetLine({addressLine: result.addressLine, unitNumber})}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatLocality(result)}
        </AppText>
        {/* The negative margin lets a tag fit on one line at 320 dp. */}
        <View className="-mr-4 flex-row flex-wrap gap-1 pt-1">
          <ApproximateLocationTag />
          {result.hasCommunityPin && (
            <InlineTag
              icon={LAYER_ICONS.community}
              tone="community"
              label="Community pin"
            />
          )}
        </View>
      </View>
      <AppIcon icon={ChevronRight} color="textSecondary" size={20} />
    </PressableSurface>
  );
}
