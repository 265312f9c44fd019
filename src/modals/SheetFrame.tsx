import X from 'lucide-react-native/icons/x';
import type {ReactElement, ReactNode} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '@/components/AppText';
import {IconButton} from '@/components/IconButton';
import {PressableSurface} from '@/components/PressableSurface';
import {useAnnouncement} from '@/hooks/useAnnouncement';

import {useSheetMotion} from './useSheetMotion';

const MIN_TOP_GAP_DP = 12;

export interface SheetFrameProps {
  title: string;
  subtitle?: string;
  isOpen: boolean;
  onClose: () => void;
  /** Takes the available height instead of the content's. */
  isFullHeight?: boolean;
  hasCloseButton?: boolean;
  /** Typically a `ScreenScrollView` followed by a `ScreenFooter`. */
  children: ReactNode;
}

/** The backdrop, panel and title that `ModalSheet` and `SheetScreen` share. */
export function SheetFrame({
  title,
  subtitle,
  isOpen,
  onClose,
  isFullHeight = false,
  hasCloseButton = true,
  isCovered = false,
  children,
}: SheetFrameProps & {isCovered?: boolean}): ReactElement {
  const isActive = isOpen && !isCovered;
  // A phone's screen reader does not speak the label of a container.
  useAnnouncement(isActive ? title : null);
  const insets = useSafeAreaInsets();
  const {backdropStyle, panelStyle, dragHandlers} = useSheetMotion(
    isOpen,
    onClose,
  );
  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isActive}
      aria-hidden={!isActive}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.root, !isOpen && styles.closing]}>
      {/* The backdrop darkens the status bar in both themes. */}
      {isOpen && <StatusBar barStyle="light-content" />}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, {paddingTop: insets.top + MIN_TOP_GAP_DP}]}>
        <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
          <PressableSurface
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            className="flex-1 bg-scrim/60 active:opacity-100"
          />
        </Animated.View>
        <Animated.View
          style={[
            isFullHeight ? styles.fullHeightPanel : styles.panel,
            panelStyle,
          ]}>
          <View
            className="shrink grow rounded-t-panel bg-sheet"
            style={{paddingBottom: insets.bottom}}>
            <View className="px-gutter pb-2" {...dragHandlers}>
              <View className="mb-3.5 mt-2 h-[5px] w-10 self-center rounded-full bg-border" />
              <View className="flex-row items-start gap-2">
                <View className="flex-1">
                  <AppText
                    role="heading"
                    variant="title"
                    numberOfLines={4}
                    maxFontSizeMultiplier={1.5}>
                    {title}
                  </AppText>
                  {subtitle ? (
                    <AppText
                      variant="caption"
                      color="textSecondary"
                      numberOfLines={3}
                      maxFontSizeMultiplier={1.3}>
                      {subtitle}
                    </AppText>
                  ) : null}
                </View>
                {hasCloseButton && (
                  <IconButton
                    icon={X}
                    label="Close"
                    onPress={onClose}
                    className="-mb-2 -mr-3 -mt-2.5"
                  />
                )}
              </View>
            </View>
            {children}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

// Reanimated and keyboard-controller views do not take class names.
const styles = StyleSheet.create({
  root: {overflow: 'hidden'},
  closing: {pointerEvents: 'none'},
  container: {flex: 1, justifyContent: 'flex-end'},
  panel: {flexShrink: 1},
  fullHeightPanel: {flex: 1},
});
