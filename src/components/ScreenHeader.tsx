import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from './AppText';
import {IconButton} from './IconButton';

interface ScreenHeaderProps {
  title: string;
  /** Shows Close instead of Back. */
  isModal?: boolean;
  accessory?: ReactNode;
}

export function ScreenHeader({
  title,
  isModal = false,
  accessory,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="min-h-14 flex-row items-center gap-1 pl-2 pr-gutter">
      <IconButton
        icon={isModal ? X : ArrowLeft}
        label={isModal ? 'Close' : 'Back'}
        onPress={navigation.goBack}
      />
      <AppText
        role="heading"
        variant="headline"
        maxFontSizeMultiplier={1.5}
        className="flex-1">
        {title}
      </AppText>
      {accessory}
    </View>
  );
}
