import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {
  LabeledButton,
  type LabeledButtonProps,
} from '@/components/LabeledButton';

// At the default font scale. A narrower row holds both labels only without icons.
const MIN_WINDOW_WIDTH_FOR_ICONS = 360;
// Larger labels would stack the buttons and leave little room for the note.
const MAX_LABEL_FONT_SCALE = 1.2;

interface ButtonPairProps {
  secondary: LabeledButtonProps;
  primary: LabeledButtonProps;
}

export function ButtonPair({
  secondary,
  primary,
}: ButtonPairProps): ReactElement {
  const {width, fontScale} = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_WINDOW_WIDTH_FOR_ICONS;
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <LabeledButton
        {...secondary}
        icon={hasIcons ? secondary.icon : undefined}
        variant="secondary"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        className="min-w-[31%] grow"
      />
      <LabeledButton
        {...primary}
        icon={hasIcons ? primary.icon : undefined}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        className="max-w-full grow-[99] px-2"
      />
    </View>
  );
}
