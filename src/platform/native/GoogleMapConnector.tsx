import {getDistance} from 'geolib';
import type {ReactElement} from 'react';
import {PixelRatio, Platform} from 'react-native';
import {Polyline} from 'react-native-maps';

import type {MapConnector} from '@/platform/map';

import {convertToLatLng} from './latLng';

const STROKE_WIDTH = 3;
const IOS_SEGMENT_COUNT = 40;

/** Google Maps measures the pattern in pixels on Android and in meters on iOS. */
function calculateDashLength({start, end}: MapConnector): number {
  return Platform.OS === 'ios'
    ? Math.max(getDistance(start, end), 1) / IOS_SEGMENT_COUNT
    : PixelRatio.getPixelSizeForLayoutSize(STROKE_WIDTH);
}

export function GoogleMapConnector(connector: MapConnector): ReactElement {
  const dashLength = calculateDashLength(connector);
  return (
    <Polyline
      // iOS rebuilds the dashes after each single prop, so a jump of the pin would apply
      // a short pattern to a long line: millions of dashes. A new key remounts instead.
      key={Math.floor(Math.log10(dashLength))}
      coordinates={[connector.start, connector.end].map(convertToLatLng)}
      strokeColor={connector.color}
      strokeWidth={STROKE_WIDTH}
      lineCap="round"
      lineDashPattern={[dashLength, dashLength]}
    />
  );
}
