import type {ReactElement} from 'react';
import {View} from 'react-native';

import {PlaceSummaryContent} from '@/components/PlaceSummaryContent';
import {PressableSurface} from '@/components/PressableSurface';
import {SectionHeading} from '@/components/SectionHeading';
import {useOtherDoors} from '@/hooks/useOtherDoors';
import type {PlaceAddress} from '@/models/savedPlace';

interface OtherDoorListProps {
  address: PlaceAddress;
  onOpenDoor: (door: PlaceAddress) => void;
}

export function OtherDoorList({
  address,
  onOpenDoor,
}: OtherDoorListProps): ReactElement | null {
  const doors = useOtherDoors(address);
  if (doors.length === 0) {
    return null;
  }
  return (
    <View className="-mt-3">
      <SectionHeading title="Other doors at this address" />
      {doors.map(door => (
        <PressableSurface key={door.id} onPress={() => onOpenDoor(door)}>
          <PlaceSummaryContent place={door} />
        </PressableSurface>
      ))}
    </View>
  );
}
