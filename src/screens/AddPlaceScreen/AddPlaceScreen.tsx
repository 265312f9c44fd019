import {zodResolver} from '@hookform/resolvers/zod';
import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {Keyboard, View} from 'react-native';

import {AddPlaceHeader} from '@/components/AddPlaceHeader';
import {AppText} from '@/components/AppText';
import {FormTextField} from '@/components/FormTextField';
import {LabeledButton} from '@/components/LabeledButton';
import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenFooter} from '@/components/ScreenFooter';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {DiscardChangesGuard} from '@/modals/DiscardChangesGuard';
import {parseTypedAddress, typedAddressSchema} from '@/models/typedAddress';
import {getStateName} from '@/models/usStates';
import type {StackScreenProps} from '@/navigation/routes';

import {useFocusedFieldScroll} from './useFocusedFieldScroll';

const FIELDS = [
  {
    name: 'addressLine',
    label: 'Street address',
    placeholder: 'House number and street',
  },
  {
    name: 'unitNumber',
    label: 'Unit (optional)',
    placeholder: 'Apt, suite or building',
  },
  {name: 'city', label: 'City (optional)'},
  {name: 'postcode', label: 'ZIP (optional)', inputMode: 'numeric'},
  {
    name: 'customName',
    label: 'Name (optional)',
    placeholder: 'Business or customer',
  },
] as const;

export function AddPlaceScreen({
  navigation,
  route,
}: StackScreenProps<'AddPlace'>): ReactElement {
  const {stateCode, query} = route.params;
  const isFocused = useIsFocused();
  const {scrollViewProps, getFieldProps} = useFocusedFieldScroll();
  const {
    control,
    handleSubmit,
    setFocus,
    formState: {isDirty},
  } = useForm({
    resolver: zodResolver(typedAddressSchema),
    defaultValues: parseTypedAddress(query),
  });
  const submitAddress = handleSubmit(typedAddress => {
    Keyboard.dismiss();
    navigation.navigate('AddPlacePosition', {stateCode, typedAddress});
  });

  return (
    <ScreenContainer>
      <AddPlaceHeader stepNumber={1} />
      <ScreenScrollView
        contentContainerClassName="gap-4 pt-2"
        {...scrollViewProps}>
        <View className="gap-1">
          <AppText
            role="heading"
            variant="title">{`Address in ${getStateName(stateCode)}`}</AppText>
          <AppText color="textSecondary">
            A place you add is yours alone. It is not looked up or shared.
          </AppText>
        </View>
        {FIELDS.map((field, index) => {
          const nextField = FIELDS[index + 1];
          return (
            <FormTextField
              key={field.name}
              control={control}
              autoCapitalize="words"
              autoCorrect={false}
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() =>
                nextField ? setFocus(nextField.name) : submitAddress()
              }
              {...getFieldProps(field.name)}
              {...field}
            />
          );
        })}
      </ScreenScrollView>
      <ScreenFooter>
        <LabeledButton label="Next: set its position" onPress={submitAddress} />
      </ScreenFooter>
      {/* Saving in the next step removes this screen, which must not ask then. */}
      <DiscardChangesGuard
        hasChanges={isDirty && isFocused}
        message="The address you typed is not saved."
      />
    </ScreenContainer>
  );
}
