import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppIcon} from '@/components/AppIcon';
import {AppText} from '@/components/AppText';
import {LAYER_ICONS} from '@/components/EntrancePin';
import {PressableSurface} from '@/components/PressableSurface';
import {FLOATING_SHADOW} from '@/theme/tokens';

export function StartFromEntranceButton({
  onPress,
}: {
  onPress: () => void;
}): ReactElement {
  return (
    <PressableSurface onPress={onPress} className="absolute left-0 top-0 p-2.5">
      <View
        style={FLOATING_SHADOW}
        className="min-h-9 flex-row items-center gap-1.5 rounded-full bg-surfaceRaised px-3">
        <AppIcon icon={LAYER_ICONS.personal} color="personal" size={16} />
        <AppText variant="label" maxFontSizeMultiplier={1.3}>
          Start from my entrance
        </AppText>
      </View>
    </PressableSurface>
  );
}
