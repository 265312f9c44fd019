import {useNavigation} from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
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

interface EditorToolbarProps {
  picker: PinPickerController;
  /** Undefined while there is no saved entrance. */
  onRemove?: () => void;
}

export function EditorToolbar({
  picker,
  onRemove,
}: EditorToolbarProps): ReactElement {
  const navigation = useNavigation();
  const hint = match(picker.display)
    .with({isFallback: true}, () => 'Map unavailable. Use the arrows')
    .with({isDiagramVisible: true}, () => 'Use the arrows to move the pin')
    .otherwise(() => 'Drag to put the pin on the door');
  return (
    <MapToolbar>
      <IconButton
        isFloating
        icon={X}
        label="Close"
        onPress={navigation.goBack}
      />
      <View
        style={overlayStyles.decoration}
        className="min-h-12 flex-1 items-center justify-center">
        <View className="max-w-full rounded-panel bg-text px-3.5 py-2.5">
          <AppText
            variant="label"
            color="surface"
            maxFontSizeMultiplier={1.3}
            className="text-center">
            {hint}
          </AppText>
        </View>
      </View>
      {onRemove ? (
        <IconButton
          isFloating
          icon={Trash2}
          color="danger"
          label="Remove my entrance"
          onPress={onRemove}
        />
      ) : (
        <View className="w-12" />
      )}
      {/* Over the map, because a banner in the panel would shift the map when a drag clears it. */}
      {picker.currentPosition.outcome && (
        <View style={FLOATING_SHADOW} className="w-full rounded-control">
          <PositionStatusBanner picker={picker} />
        </View>
      )}
    </MapToolbar>
  );
}
