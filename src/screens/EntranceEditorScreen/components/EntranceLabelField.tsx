import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {ScrollView, View} from 'react-native';

import {FormTextField} from '@/components/FormTextField';
import {PillChip} from '@/components/PillChip';
import {MAX_PIN_LABEL_LENGTH} from '@/models/personalEntrance';

import type {EntranceFormControl} from '../useEntranceForm';

const LABEL_SUGGESTIONS = [
  'Loading dock',
  'Front door',
  'Side door',
  'Rear door',
  'Lobby',
  'Package room',
  'Gate',
  'Garage',
];

export function EntranceLabelField({
  control,
}: {
  control: EntranceFormControl;
}): ReactElement {
  const {field} = useController({control, name: 'label'});
  return (
    <View className="gap-2">
      <FormTextField
        control={control}
        name="label"
        label="Entrance label (optional)"
        isLabelHidden
        placeholder="Label (optional)"
        maxCharacterCount={MAX_PIN_LABEL_LENGTH}
        enterKeyHint="done"
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        className="-mx-gutter"
        contentContainerClassName="gap-2 px-gutter">
        {LABEL_SUGGESTIONS.map(suggestion => (
          <PillChip
            key={suggestion}
            label={suggestion}
            isSelected={field.value === suggestion}
            onPress={() =>
              field.onChange(field.value === suggestion ? '' : suggestion)
            }
          />
        ))}
      </ScrollView>
    </View>
  );
}
