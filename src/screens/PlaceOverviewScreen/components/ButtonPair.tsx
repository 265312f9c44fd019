import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {
  LabeledButton,
  type LabeledButtonProps,
} from '@/components/LabeledButton';

// At the default font scale. A narrower row holds both labels only without icons.
const MIN_WINDOW_WIDTH_FOR_ICONS = 360;

interface ButtonPairProps {
  secondary: LabeledButtonProps;
  primary: LabeledButtonProps;
}

/** Two buttons in a row. They stack when large text needs the full width. */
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
        className="min-w-[31%] grow"
      />
      <LabeledButton
        {...primary}
        icon={hasIcons ? primary.icon : undefined}
        className="max-w-full grow-[99]"
      />
    </View>
  );
}
