import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {InlineTag} from '@/components/InlineTag';
import {formatCoordinates, type Coordinates} from '@/models/coordinates';
import {formatOffsetFromAddress, isFarFromAddress} from '@/models/geometry';

interface PinReadoutProps {
  pin: Coordinates;
  address: Coordinates;
}

export function PinReadout({pin, address}: PinReadoutProps): ReactElement {
  return (
    <View>
      {/* A line break would resize the map, and so shift it during a drag. */}
      <AppText
        role="heading"
        variant="headline"
        color={isFarFromAddress(pin, address) ? 'warning' : 'text'}
        maxFontSizeMultiplier={1.3}
        numberOfLines={1}
        adjustsFontSizeToFit>
        {formatOffsetFromAddress(pin, address)}
      </AppText>
      <View className="flex-row items-center gap-3">
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={1.15}
          className="flex-1">
          {formatCoordinates(pin)}
        </AppText>
        <InlineTag icon={Lock} label="Private" />
      </View>
    </View>
  );
}
