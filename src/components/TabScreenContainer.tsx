import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** The root of a tab screen. The tab bar below it handles the bottom inset. */
export function TabScreenContainer({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-surface">
      <KeyboardAvoidingView
        behavior="padding"
        style={[StyleSheet.absoluteFill, {paddingTop: insets.top}]}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
