import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

interface ScreenContainerProps {
  children: ReactNode;
  /** Lets a map or a colored header extend under the status bar. */
  isUnderStatusBar?: boolean;
}

/** The root of a stack screen. It keeps its content clear of system bars and the keyboard. */
export function ScreenContainer({
  children,
  isUnderStatusBar = false,
}: ScreenContainerProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-surface">
      {/* The open keyboard covers the bottom inset, so the offset takes it back. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={StyleSheet.absoluteFill}>
        {!isUnderStatusBar && <View style={{height: insets.top}} />}
        <View className="flex-1">{children}</View>
        <View style={{height: insets.bottom}} />
      </KeyboardAvoidingView>
    </View>
  );
}
