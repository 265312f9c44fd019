import {zodResolver} from '@hookform/resolvers/zod';
import {nanoid} from 'nanoid';
import {useEffect, useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';

import {FormTextField} from '@/components/FormTextField';
import {LabeledButton} from '@/components/LabeledButton';
import {ScreenFooter} from '@/components/ScreenFooter';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {SaveErrorBanner} from '@/components/StorageErrorBanner';
import {useServiceMutation} from '@/hooks/useServiceMutation';
import {newDoorSchema} from '@/models/newDoor';
import {MAX_PLACE_NAME_LENGTH, type PlaceAddress} from '@/models/savedPlace';
import {savePlace} from '@/services/placeService';

interface AddDoorFormProps {
  address: PlaceAddress;
  onDirtyChange: (isDirty: boolean) => void;
  onAdded: (door: PlaceAddress) => void;
}

export function AddDoorForm({
  address,
  onDirtyChange,
  onAdded,
}: AddDoorFormProps): ReactElement {
  // One id for the life of the form, so that a repeated submit writes the same row.
  const [id] = useState(() => nanoid());
  const {
    control,
    handleSubmit,
    setFocus,
    formState: {isDirty},
  } = useForm({
    resolver: zodResolver(newDoorSchema),
    defaultValues: {unitNumber: '', customName: ''},
  });
  const saveMutation = useServiceMutation(savePlace);
  const submitDoor = handleSubmit(({customName, unitNumber}) => {
    const door = {...address, id, unitNumber: unitNumber || null};
    saveMutation.mutate(
      {address: door, changes: customName ? {customName} : undefined},
      {onSuccess: () => onAdded(door)},
    );
  });

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  return (
    <>
      <ScreenScrollView contentContainerClassName="gap-3 py-2">
        <FormTextField
          control={control}
          name="unitNumber"
          label="Unit or building"
          placeholder="Suite 210, Building C"
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('customName')}
        />
        <FormTextField
          control={control}
          name="customName"
          label="Name"
          placeholder="Leasing office"
          maxCharacterCount={MAX_PLACE_NAME_LENGTH}
          autoCapitalize="words"
          enterKeyHint="done"
          onSubmitEditing={() => submitDoor()}
        />
        {saveMutation.isError && <SaveErrorBanner />}
      </ScreenScrollView>
      <ScreenFooter>
        <LabeledButton
          label="Add door"
          isLoading={saveMutation.isPending}
          onPress={submitDoor}
        />
      </ScreenFooter>
    </>
  );
}
