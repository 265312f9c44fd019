import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';

import {LabeledButton} from '@/components/LabeledButton';
import {ScreenFooter} from '@/components/ScreenFooter';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {useOpenPlace} from '@/hooks/useOpenPlace';
import {ModalSheet} from '@/modals/ModalSheet';
import type {PlaceAddress} from '@/models/savedPlace';
import {formatCount} from '@/models/text';

import {VisitedPlaceRow} from './VisitedPlaceRow';
import type {DoorChoice} from '../useResultSelection';

interface DoorChoiceSheetProps {
  isOpen: boolean;
  choice: DoorChoice;
  onClose: () => void;
}

export function DoorChoiceSheet({
  isOpen,
  choice: {savedDoors, newDoor},
  onClose,
}: DoorChoiceSheetProps): ReactElement {
  const openPlace = useOpenPlace();

  function chooseDoor(door: PlaceAddress): void {
    onClose();
    openPlace(door);
  }

  return (
    <ModalSheet
      isOpen={isOpen}
      title="Which door?"
      subtitle={`You saved ${formatCount(savedDoors.length, 'door')} at ${newDoor.addressLine}.`}
      onClose={onClose}>
      <ScreenScrollView>
        {savedDoors.map(door => (
          <VisitedPlaceRow key={door.id} place={door} onPress={chooseDoor} />
        ))}
      </ScreenScrollView>
      <ScreenFooter>
        <LabeledButton
          label={
            newDoor.unitNumber
              ? `Add ${newDoor.unitNumber}`
              : 'Add another door'
          }
          icon={Plus}
          onPress={() => chooseDoor(newDoor)}
        />
      </ScreenFooter>
    </ModalSheet>
  );
}
