import {useNavigation} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {match} from 'ts-pattern';

import {AppText} from '@/components/AppText';
import {IconButton} from '@/components/IconButton';
import {MapToolbar} from '@/components/map/MapToolbar';
import {overlayStyles} from '@/components/map/overlayStyles';
import {PositionStatusBanner} from '@/components/map/PositionStatusBanner';
import type {PinPickerController} from '@/components/map/usePinPicker';
import {FLOATING_SHADOW} from '@/theme/tokens';

/**
 * Close, and a hint or the outcome of "I'm at the door". In the panel, that
 * banner would resize the map at the moment that a drag clears it.
 */
export function EditorToolbar({
  picker,
}: {
  picker: PinPickerController;
}): ReactElement {
  const navigation = useNavigation();
  const hint = match(picker.display)
    .with({isFallback: true}, () => 'Map unavailable. Use arrows')
    .with({isDiagramVisible: true}, () => 'Use the arrows to move the pin')
    .otherwise(() => 'Drag to put the pin on the door');
  return (
    <MapToolbar display={picker.display}>
      <IconButton
        isFloating
        icon={X}
        label="Close"
        onPress={navigation.goBack}
      />
      {picker.currentPosition.outcome ? (
        <View style={FLOATING_SHADOW} className="flex-1 rounded-control">
          <PositionStatusBanner picker={picker} />
        </View>
      ) : (
        <View
          style={overlayStyles.decoration}
          className="min-h-12 flex-1 flex-row items-center justify-center">
          <View className="shrink rounded-panel bg-text px-3.5 py-2.5">
            <AppText
              variant="label"
              color="surface"
              accessibilityHint={
                picker.display.isDiagramVisible
                  ? undefined
                  : 'Or choose Show diagram to move it with buttons.'
              }
              maxFontSizeMultiplier={1.15}
              className="text-center">
              {hint}
            </AppText>
          </View>
          {/* Centers the hint on the screen where there is room. */}
          <View className="max-w-14 flex-1" />
        </View>
      )}
    </MapToolbar>
  );
}
