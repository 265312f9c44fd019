import {compact} from 'es-toolkit';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import type {Coordinates} from '@/models/coordinates';
import {mergeClassNames} from '@/theme/mergeClassNames';

import type {EntranceLayer} from '../EntrancePin';
import {CenterPin} from './CenterPin';
import {EntranceDiagram} from './EntranceDiagram';
import {EntranceMap} from './EntranceMap';
import {LocateButton} from './LocateButton';
import {LocationOnlyNotice} from './LocationOnlyNotice';
import {MapDisplayControls} from './MapDisplayControls';
import {
  createAddressMarker,
  createFadedPinMarker,
  createPinMarker,
  PIN_MARKER_HEIGHT,
} from './markers';
import {overlayStyles} from './overlayStyles';
import {StepButtons} from './StepButtons';
import {useLayoutSize} from './useLayoutSize';
import {useLineColors} from './useLineColors';
import type {PinPickerController} from './usePinPicker';

const CENTER_PIN_WIDTH = 55;
const CONTROL_ROW_HEIGHT = 56;
const DIAGRAM_PADDING = {top: 20, bottom: 108, horizontal: 88};
// A narrower row cannot hold the step buttons and the locate button's label.
const MIN_FULL_CONTROL_ROW_WIDTH = 372;

interface PinPickerProps {
  picker: PinPickerController;
  /** The entrance to position. Without it, the picker positions the address marker itself. */
  entrance?: {
    layer: EntranceLayer;
    address: Coordinates;
    /** Drawn as a faded pin, for comparison. */
    previousPin?: Coordinates | null;
  };
  /** The height, in dp, that the status bar or a toolbar covers. */
  topInset?: number;
  /** The height, in dp, that a panel covers. */
  bottomInset?: number;
  /** Must give the picker its height. */
  className: string;
  /** Absolutely positioned overlays. */
  children?: ReactNode;
}

/** Positions a pin by dragging, by the current location or in steps. Render a `PositionStatusBanner` with it. */
export function PinPicker({
  picker,
  entrance,
  topInset = 0,
  bottomInset = 0,
  className,
  children,
}: PinPickerProps): ReactElement {
  const {coordinates, display} = picker;
  const [size, onLayout] = useLayoutSize();
  const color = useLineColors()[entrance?.layer ?? 'address'];
  const pin = entrance ? {layer: entrance.layer, coordinates} : null;
  const hasStepButtons = entrance !== undefined && display.isDiagramVisible;
  // The keyboard or large text can leave too little height for three rows of controls.
  const availableRowCount =
    (size.height - topInset - bottomInset) / CONTROL_ROW_HEIGHT;
  const padding = {
    top: topInset + PIN_MARKER_HEIGHT + DIAGRAM_PADDING.top,
    bottom: bottomInset + DIAGRAM_PADDING.bottom,
    left: DIAGRAM_PADDING.horizontal,
    right: DIAGRAM_PADDING.horizontal,
  };

  return (
    <View
      onLayout={onLayout}
      className={mergeClassNames('overflow-hidden', className)}>
      <EntranceMap
        {...picker.canvasProps}
        display={display}
        verticalPadding={bottomInset}
        markers={compact([
          entrance && createAddressMarker(entrance.address),
          entrance?.previousPin &&
            createFadedPinMarker({
              layer: entrance.layer,
              coordinates: entrance.previousPin,
            }),
        ])}
        connector={
          entrance && {start: entrance.address, end: coordinates, color}
        }
        diagram={
          entrance ? (
            <EntranceDiagram
              address={entrance.address}
              pin={pin}
              viewport={{...size, padding}}
            />
          ) : (
            <LocationOnlyNotice picker={picker} />
          )
        }
      />
      {!display.isDiagramVisible && (
        <CenterPin
          picker={picker}
          color={color}
          marker={
            pin
              ? createPinMarker(pin, CENTER_PIN_WIDTH)
              : createAddressMarker(coordinates)
          }
        />
      )}
      <View
        style={[overlayStyles.controls, {bottom: bottomInset}]}
        className="absolute inset-x-0 gap-2 px-4 pb-3">
        {availableRowCount >= 2 && (
          <MapDisplayControls
            display={display}
            hasDiagram={entrance !== undefined}
            isHorizontal={availableRowCount < 3}
          />
        )}
        {availableRowCount >= 1 && (
          <View
            style={overlayStyles.controls}
            className="flex-row items-end justify-end gap-2">
            {hasStepButtons && (
              <StepButtons picker={picker} address={entrance.address} />
            )}
            <LocateButton
              label={entrance ? 'I’m at the door' : 'Use my location'}
              isLabelHidden={
                hasStepButtons && size.width < MIN_FULL_CONTROL_ROW_WIDTH
              }
              currentPosition={picker.currentPosition}
            />
          </View>
        )}
      </View>
      {children}
    </View>
  );
}
