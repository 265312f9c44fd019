import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, type Control} from 'react-hook-form';
import {z} from 'zod';

import type {PinPickerController} from '@/components/map/usePinPicker';
import {useServiceMutation} from '@/hooks/useServiceMutation';
import {isFarFromAddress} from '@/models/geometry';
import {pinLabelSchema} from '@/models/personalEntrance';
import {getAddressCoordinates, type PlaceAddress} from '@/models/savedPlace';
import {saveEntrance} from '@/services/entranceService';

const entranceFormSchema = z.object({label: pinLabelSchema});

export type EntranceFormControl = Control<z.infer<typeof entranceFormSchema>>;

interface EntranceFormOptions {
  address: PlaceAddress;
  initialLabel: string;
  picker: PinPickerController;
  onSaved: () => void;
}

interface EntranceForm {
  control: EntranceFormControl;
  hasChanges: boolean;
  isSaving: boolean;
  hasSaveFailed: boolean;
  isConfirmingDistance: boolean;
  submitEntrance: () => void;
  confirmDistance: () => void;
  cancelConfirmation: () => void;
}

export function useEntranceForm({
  address,
  initialLabel,
  picker,
  onSaved,
}: EntranceFormOptions): EntranceForm {
  const {
    control,
    handleSubmit,
    formState: {isDirty},
  } = useForm({
    resolver: zodResolver(entranceFormSchema),
    defaultValues: {label: initialLabel},
    mode: 'onChange',
  });
  const [isConfirmingDistance, setIsConfirmingDistance] = useState(false);
  const saveMutation = useServiceMutation(saveEntrance, {onSuccess: onSaved});

  async function savePin(
    label: string,
    {isDistanceConfirmed}: {isDistanceConfirmed: boolean},
  ): Promise<void> {
    const {coordinates} = await picker.readPosition();
    const needsConfirmation =
      !isDistanceConfirmed &&
      isFarFromAddress(coordinates, getAddressCoordinates(address));
    setIsConfirmingDistance(needsConfirmation);
    if (!needsConfirmation) {
      saveMutation.mutate({address, coordinates, label});
    }
  }

  return {
    control,
    hasChanges: isDirty || picker.hasMoved,
    isSaving: saveMutation.isPending || saveMutation.isSuccess,
    hasSaveFailed: saveMutation.isError,
    isConfirmingDistance,
    submitEntrance: handleSubmit(({label}) =>
      savePin(label, {isDistanceConfirmed: false}),
    ),
    confirmDistance: handleSubmit(({label}) =>
      savePin(label, {isDistanceConfirmed: true}),
    ),
    cancelConfirmation: () => setIsConfirmingDistance(false),
  };
}
