import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {AppIcon} from '@/components/AppIcon';
import {AppText} from '@/components/AppText';
import {LAYER_ICONS} from '@/components/EntrancePin';
import {PressableSurface} from '@/components/PressableSurface';
import {FLOATING_SHADOW} from '@/theme/tokens';

const LABEL = 'Start from my entrance';
// In a shorter window the map is so low that the full label would cover the pin.
const MIN_FULL_LABEL_WINDOW_HEIGHT = 640;

export function StartFromEntranceButton({
  onPress,
}: {
  onPress: () => void;
}): ReactElement {
  const isCompact = useWindowDimensions().height < MIN_FULL_LABEL_WINDOW_HEIGHT;
  return (
    <PressableSurface
      aria-label={LABEL}
      onPress={onPress}
      className="absolute left-0 top-0 p-2.5">
      <View
        style={FLOATING_SHADOW}
        className="min-h-9 flex-row items-center gap-1.5 rounded-full bg-surfaceRaised px-3">
        <AppIcon icon={LAYER_ICONS.personal} color="personal" size={16} />
        <AppText variant="label" maxFontSizeMultiplier={1.3}>
          {isCompact ? 'My entrance' : LABEL}
        </AppText>
      </View>
    </PressableSurface>
  );
}
