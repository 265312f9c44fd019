import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {mergeClassNames} from '@/theme/mergeClassNames';

interface TabScreenContainerProps {
  children: ReactNode;
  className?: string;
}

/** The root of a tab screen. The tab bar below it handles the bottom inset. */
export function TabScreenContainer({
  children,
  className,
}: TabScreenContainerProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className={mergeClassNames('flex-1 bg-surface', className)}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[StyleSheet.absoluteFill, {paddingTop: insets.top}]}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
