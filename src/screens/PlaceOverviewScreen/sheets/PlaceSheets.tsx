import type {ReactElement} from 'react';

import {showToast} from '@/components/showToast';
import {DeletePlaceSheet} from '@/modals/DeletePlaceSheet';
import {FormSheet} from '@/modals/FormSheet';
import type {PlaceAddress} from '@/models/savedPlace';

import {AddDoorForm} from './AddDoorForm';
import {PlaceMenuSheet} from './PlaceMenuSheet';
import {RenameForm} from './RenameForm';

export type PlaceSheetName = 'menu' | 'rename' | 'addDoor' | 'unsave';

interface PlaceSheetsProps {
  address: PlaceAddress;
  name: string;
  isSaved: boolean;
  openSheetName: PlaceSheetName | null;
  onSheetChange: (sheetName: PlaceSheetName | null) => void;
  onOpenDoor: (door: PlaceAddress) => void;
  onContribute: () => void;
  onUnsaved: () => void;
}

/** The menu, and the sheets that its actions open. */
export function PlaceSheets({
  address,
  name,
  isSaved,
  openSheetName,
  onSheetChange,
  onOpenDoor,
  onContribute,
  onUnsaved,
}: PlaceSheetsProps): ReactElement {
  const closeSheet = (): void => onSheetChange(null);
  return (
    <>
      <PlaceMenuSheet
        isOpen={openSheetName === 'menu'}
        title={name}
        isSaved={isSaved}
        onClose={closeSheet}
        onRename={() => onSheetChange('rename')}
        onAddDoor={() => onSheetChange('addDoor')}
        onUnsave={() => onSheetChange('unsave')}
        onContribute={() => {
          closeSheet();
          onContribute();
        }}
      />
      <FormSheet
        isOpen={openSheetName === 'rename'}
        title="Rename place"
        onClose={closeSheet}>
        {onDirtyChange => (
          <RenameForm
            onDirtyChange={onDirtyChange}
            address={address}
            name={name}
            onRenamed={closeSheet}
          />
        )}
      </FormSheet>
      <FormSheet
        isOpen={openSheetName === 'addDoor'}
        title="Add another door"
        subtitle={`It gets its own pin and note at ${address.addressLine}.`}
        onClose={closeSheet}>
        {onDirtyChange => (
          <AddDoorForm
            onDirtyChange={onDirtyChange}
            address={address}
            onAdded={door => {
              closeSheet();
              onOpenDoor(door);
              showToast('Door added');
            }}
          />
        )}
      </FormSheet>
      <DeletePlaceSheet
        isOpen={openSheetName === 'unsave'}
        place={{id: address.id, customName: name}}
        actionLabel="Unsave"
        onClose={closeSheet}
        onDeleted={onUnsaved}
      />
    </>
  );
}
