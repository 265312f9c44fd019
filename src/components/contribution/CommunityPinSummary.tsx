import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {useIsCompactWindow} from '@/hooks/useIsCompactWindow';
import type {CommunityPinCache} from '@/models/communityPin';
import type {Coordinates} from '@/models/coordinates';
import {
  calculateDistanceMeters,
  formatDistance,
  isSamePosition,
} from '@/models/geometry';
import {formatCount} from '@/models/text';

import {AppText} from '../AppText';
import {LAYER_ICONS} from '../EntrancePin';
import {IconTile} from '../IconTile';

export interface ReferencePoint {
  name: string;
  coordinates: Coordinates;
}

interface CommunityPinSummaryProps {
  pin: CommunityPinCache;
  /** The point from which the pin's distance is measured. */
  referencePoint: ReferencePoint;
  /** Further lines of text. */
  children?: ReactNode;
}

function formatDistanceFrom(
  {name, coordinates}: ReferencePoint,
  pin: Coordinates,
): string {
  return isSamePosition(pin, coordinates)
    ? `same spot as ${name}`
    : `${formatDistance(calculateDistanceMeters(pin, coordinates))} from ${name}`;
}

export function CommunityPinSummary({
  pin,
  referencePoint,
  children,
}: CommunityPinSummaryProps): ReactElement {
  const isCompact = useIsCompactWindow();
  const facts = [
    formatCount(pin.confirmations, 'confirmation'),
    formatDistanceFrom(referencePoint, pin),
  ];
  return (
    <View className="flex-row items-center gap-3">
      {!isCompact && <IconTile icon={LAYER_ICONS.community} tone="community" />}
      <View className="flex-1">
        <AppText variant="headline">
          {pin.label ?? 'Community entrance'}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {facts.join(' · ')}
        </AppText>
        {children}
      </View>
    </View>
  );
}
