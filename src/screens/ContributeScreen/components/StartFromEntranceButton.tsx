import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppIcon} from '@/components/AppIcon';
import {AppText} from '@/components/AppText';
import {LAYER_ICONS} from '@/components/EntrancePin';
import {PressableSurface} from '@/components/PressableSurface';
import {useIsCompactWindow} from '@/hooks/useIsCompactWindow';
import {FLOATING_SHADOW} from '@/theme/tokens';

const LABEL = 'Start from my entrance';

export function StartFromEntranceButton({
  onPress,
}: {
  onPress: () => void;
}): ReactElement {
  // A compact window's map is so low that the full label would cover the pin.
  const isCompact = useIsCompactWindow();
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
          {isCompact ? 'Mine' : LABEL}
        </AppText>
      </View>
    </PressableSurface>
  );
}
