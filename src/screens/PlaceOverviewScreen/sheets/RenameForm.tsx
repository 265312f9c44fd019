import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {FormTextField} from '@/components/FormTextField';
import {LabeledButton} from '@/components/LabeledButton';
import {ScreenFooter} from '@/components/ScreenFooter';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {SaveErrorBanner} from '@/components/StorageErrorBanner';
import {useServiceMutation} from '@/hooks/useServiceMutation';
import {
  MAX_PLACE_NAME_LENGTH,
  placeNameSchema,
  type PlaceAddress,
} from '@/models/savedPlace';
import {savePlace} from '@/services/placeService';

const renameFormSchema = z.object({customName: placeNameSchema});

interface RenameFormProps {
  address: PlaceAddress;
  name: string;
  onDirtyChange: (isDirty: boolean) => void;
  onRenamed: () => void;
}

export function RenameForm({
  address,
  name,
  onDirtyChange,
  onRenamed,
}: RenameFormProps): ReactElement {
  const {
    control,
    handleSubmit,
    formState: {isDirty},
  } = useForm({
    resolver: zodResolver(renameFormSchema),
    defaultValues: {customName: name},
  });
  const saveMutation = useServiceMutation(savePlace, {onSuccess: onRenamed});
  const submitName = handleSubmit(changes =>
    saveMutation.mutate({address, changes}),
  );

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  return (
    <>
      <ScreenScrollView contentContainerClassName="gap-3 pb-2 pt-1">
        <FormTextField
          control={control}
          name="customName"
          label="Name"
          maxCharacterCount={MAX_PLACE_NAME_LENGTH}
          autoCapitalize="words"
          autoFocus
          selectTextOnFocus
          enterKeyHint="done"
          onSubmitEditing={() => submitName()}
        />
        {saveMutation.isError && <SaveErrorBanner />}
      </ScreenScrollView>
      <ScreenFooter>
        <LabeledButton
          label="Save name"
          isLoading={saveMutation.isPending}
          onPress={submitName}
        />
      </ScreenFooter>
    </>
  );
}
