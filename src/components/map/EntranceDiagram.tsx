import {range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Line} from 'react-native-svg';

import type {Coordinates} from '@/models/coordinates';
import {
  calculateDistanceMeters,
  formatDistance,
  formatOffsetFromAddress,
} from '@/models/geometry';
import type {Viewport} from '@/models/mapCamera';
import {useThemeColors} from '@/theme/useTheme';

import {DiagramLabel} from './DiagramLabel';
import {calculateDiagramLayout} from './diagramLayout';
import {
  calculateMarkerFrame,
  createAddressMarker,
  createPinMarker,
  type LayerPin,
} from './markers';
import {useLineColors} from './useLineColors';

const RING_RADII_DP = range(56, 561, 56);

interface EntranceDiagramProps {
  address: Coordinates;
  pin: LayerPin | null;
  viewport: Viewport;
}

/** A north-up drawing of the pin's distance and direction from the address marker. */
export function EntranceDiagram({
  address,
  pin,
  viewport,
}: EntranceDiagramProps): ReactElement {
  const colors = useThemeColors();
  const lineColors = useLineColors();
  const {addressPoint, pinPoint, addressLabelPoint, distanceLabelPoint} =
    calculateDiagramLayout(address, pin?.coordinates ?? address, viewport);
  const addressMarker = createAddressMarker(address);
  const pinMarker = pin && createPinMarker(pin);
  const description = pin
    ? formatOffsetFromAddress(pin.coordinates, address)
    : 'Address marker only';
  return (
    <View
      accessible
      role="img"
      aria-label={`Diagram, north is up: ${description}`}
      className="flex-1">
      <Svg width="100%" height="100%">
        {RING_RADII_DP.map(radius => (
          <Circle
            key={radius}
            cx={addressPoint.x}
            cy={addressPoint.y}
            r={radius}
            fill="none"
            stroke={colors.textSecondary}
            strokeOpacity={0.18}
          />
        ))}
        {pin && (
          <Line
            x1={addressPoint.x}
            y1={addressPoint.y}
            x2={pinPoint.x}
            y2={pinPoint.y}
            stroke={lineColors[pin.layer]}
            strokeWidth={3}
            strokeDasharray="0.1 7"
            strokeLinecap="round"
          />
        )}
      </Svg>
      <View style={calculateMarkerFrame(addressMarker, addressPoint)}>
        {addressMarker.element}
      </View>
      <DiagramLabel
        text="Address"
        color="textSecondary"
        center={addressLabelPoint}
      />
      {pinMarker && (
        <View style={calculateMarkerFrame(pinMarker, pinPoint)}>
          {pinMarker.element}
        </View>
      )}
      {pin && distanceLabelPoint && (
        <DiagramLabel
          text={formatDistance(
            calculateDistanceMeters(address, pin.coordinates),
          )}
          color="text"
          center={distanceLabelPoint}
        />
      )}
    </View>
  );
}
