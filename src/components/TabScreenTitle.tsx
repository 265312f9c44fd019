import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {AppText, type TextColor} from './AppText';

interface TabScreenTitleProps {
  title: string;
  color?: TextColor;
  accessory?: ReactNode;
}

export function TabScreenTitle({
  title,
  color,
  accessory,
}: TabScreenTitleProps): ReactElement {
  return (
    <View className="min-h-[72px] flex-row items-center justify-between gap-3 px-gutter py-3">
      <AppText
        role="heading"
        variant="display"
        color={color}
        maxFontSizeMultiplier={1.3}>
        {title}
      </AppText>
      {accessory}
    </View>
  );
}
