import type {ReactElement} from 'react';
import {View} from 'react-native';

import {LAYER_ICONS} from '@/components/EntrancePin';
import {InfoRow} from '@/components/InfoRow';
import {PillChip} from '@/components/PillChip';
import {useIsCompactWindow} from '@/hooks/useIsCompactWindow';
import {formatCoordinates, type Coordinates} from '@/models/coordinates';
import {formatOffsetFromAddress} from '@/models/geometry';
import type {PinnedEntrance} from '@/models/personalEntrance';

interface PersonalEntranceRowProps {
  address: Coordinates;
  entrance: PinnedEntrance | null;
  hasCommunityPin: boolean;
  onMove: () => void;
  onViewCommunityPin: () => void;
}

export function PersonalEntranceRow({
  address,
  entrance,
  hasCommunityPin,
  onMove,
  onViewCommunityPin,
}: PersonalEntranceRowProps): ReactElement {
  const icon = useIsCompactWindow() ? undefined : LAYER_ICONS.personal;
  const emptyDescription = hasCommunityPin
    ? 'A community pin is available. Start from it, or pin your own door.'
    : 'The gray marker is near the building, not at its door. Pin the door you actually use.';
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        {entrance ? (
          <InfoRow
            icon={icon}
            title={entrance.label ?? 'My entrance'}
            description={`${formatOffsetFromAddress(entrance, address)}\n${formatCoordinates(entrance)}`}
          />
        ) : (
          <InfoRow
            icon={icon}
            title="No entrance pinned yet"
            description={emptyDescription}
          />
        )}
      </View>
      {entrance && (
        <PillChip
          label="Move"
          accessibilityLabel="Move my entrance"
          onPress={onMove}
        />
      )}
      {!entrance && hasCommunityPin && (
        <PillChip
          label="View"
          accessibilityLabel="View the community pin"
          onPress={onViewCommunityPin}
        />
      )}
    </View>
  );
}
