import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type {ReactElement} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useDebouncedCallback} from 'use-debounce';

import type {Coordinates} from '@/models/coordinates';
import {formatDistance, formatOffsetFromAddress} from '@/models/geometry';
import {FLOATING_SHADOW} from '@/theme/tokens';

import {StepButton} from './StepButton';
import {STEP_DISTANCE_METERS, type PinPickerController} from './usePinPicker';

const ANNOUNCEMENT_DELAY_MS = 400;
const STEPS = [
  {direction: 'west', icon: ArrowLeft},
  {direction: 'north', icon: ArrowUp},
  {direction: 'south', icon: ArrowDown},
  {direction: 'east', icon: ArrowRight},
] as const;

interface StepButtonsProps {
  picker: PinPickerController;
  address: Coordinates;
}

/** Moves the pin without a gesture, and tells a screen reader where it ends up. */
export function StepButtons({picker, address}: StepButtonsProps): ReactElement {
  const announceOffset = useDebouncedCallback(
    () =>
      AccessibilityInfo.announceForAccessibility(
        formatOffsetFromAddress(picker.coordinates, address),
      ),
    ANNOUNCEMENT_DELAY_MS,
  );
  return (
    <View
      style={FLOATING_SHADOW}
      className="mr-auto flex-row rounded-full bg-surfaceRaised">
      {STEPS.map(({direction, icon}) => (
        <StepButton
          key={direction}
          icon={icon}
          label={`Move pin ${formatDistance(STEP_DISTANCE_METERS)} ${direction}`}
          onStep={() => {
            picker.stepPin(direction);
            announceOffset();
          }}
        />
      ))}
    </View>
  );
}
