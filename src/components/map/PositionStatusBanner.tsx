import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type {ReactElement} from 'react';
import {match} from 'ts-pattern';

import {useIsCompactWindow} from '@/hooks/useIsCompactWindow';
import {formatDistance} from '@/models/geometry';

import {StatusBanner} from '../StatusBanner';
import type {PinPickerController} from './usePinPicker';

/** The outcome of the picker's last position request. It clears when the pin is moved by hand. */
export function PositionStatusBanner({
  picker,
}: {
  picker: PinPickerController;
}): ReactElement | null {
  // In a compact window, a third line would cover the pin.
  const isCompact = useIsCompactWindow();
  const alternative =
    isCompact || picker.display.isDiagramVisible ? '' : ', or drag the map';
  return match(picker.currentPosition.outcome)
    .with(undefined, () => null)
    .with({status: 'available'}, ({accuracyMeters}) => (
      <StatusBanner
        isCompact={isCompact}
        tone="success"
        icon={LocateFixed}
        message={`At your location, within ${formatDistance(accuracyMeters)}.`}
      />
    ))
    .with({status: 'imprecise'}, ({accuracyMeters, coordinates}) => (
      <StatusBanner
        isCompact={isCompact}
        tone="warning"
        message={`Location may be ${formatDistance(accuracyMeters)} off.`}
        action={{
          label: 'Use anyway',
          onPress: () => picker.movePinTo(coordinates),
        }}
      />
    ))
    .with({status: 'denied'}, () => (
      <StatusBanner
        isCompact={isCompact}
        tone="warning"
        icon={LocateOff}
        message={`Location access is off. Allow it in phone settings${alternative}.`}
      />
    ))
    .with({status: 'unavailable'}, () => (
      <StatusBanner
        isCompact={isCompact}
        tone="warning"
        icon={LocateOff}
        message={`No location found. Check that it is turned on${alternative}.`}
      />
    ))
    .exhaustive();
}
