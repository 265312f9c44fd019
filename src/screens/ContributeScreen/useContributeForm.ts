import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useForm, type Control} from 'react-hook-form';
import {useDebounce} from 'use-debounce';

import {useSubmitContribution} from '@/components/contribution/useSubmitContribution';
import {
  usePinPicker,
  type PinPickerController,
} from '@/components/map/usePinPicker';
import type {CommunityPinCache} from '@/models/communityPin';
import {
  createContributionDraft,
  type ContributionAddress,
  type ContributionDraft,
} from '@/models/contribution';
import {
  contributionFormSchema,
  findDraftError,
  normalizePublicLabel,
} from '@/models/contributionForm';
import type {Coordinates} from '@/models/coordinates';
import {isFarFromAddress} from '@/models/geometry';

// After it, the sheet closes and the place shows the contribution's status.
const RESPONSE_WAIT_MS = 3000;

export interface ContributeTarget {
  contributionAddress: ContributionAddress;
  addressCoordinates: Coordinates;
  /** The pin to correct, as it was when the sheet opened. */
  targetPin: CommunityPinCache | null;
}

interface ContributeFormState {
  picker: PinPickerController;
  control: Control<{label: string}>;
  label: string;
  draftError: string | null;
  hasUnsentChanges: boolean;
  isConfirmingDistance: boolean;
  isSending: boolean;
  hasStorageError: boolean;
  submitForm: () => void;
  confirmDistance: () => void;
  cancelConfirmation: () => void;
}

export function useContributeForm({
  contributionAddress,
  addressCoordinates,
  targetPin,
}: ContributeTarget): ContributeFormState {
  const navigation = useNavigation();
  const submission = useSubmitContribution();
  const picker = usePinPicker({
    initialCoordinates: targetPin ?? addressCoordinates,
  });
  const [farDraft, setFarDraft] = useState<ContributionDraft | null>(null);
  const {
    control,
    handleSubmit,
    watch,
    formState: {isDirty, isSubmitted, isSubmitting},
  } = useForm({
    resolver: zodResolver(contributionFormSchema),
    defaultValues: {label: targetPin?.label ?? ''},
  });
  const label = watch('label');

  const [isResponseLate] = useDebounce(submission.isPending, RESPONSE_WAIT_MS);
  const shouldClose = submission.isSuccess || isResponseLate;
  useEffect(() => {
    if (shouldClose) {
      navigation.goBack();
    }
  }, [shouldClose, navigation]);

  function createDraft(
    coordinates: Coordinates,
    labelText: string,
  ): ContributionDraft {
    const content = {...coordinates, label: normalizePublicLabel(labelText)};
    return createContributionDraft(contributionAddress, content, targetPin);
  }

  const submitForm = handleSubmit(async values => {
    const {coordinates} = await picker.readPosition();
    const draft = createDraft(coordinates, values.label);
    if (findDraftError(draft, addressCoordinates, targetPin)) {
      return;
    }
    if (isFarFromAddress(draft, addressCoordinates)) {
      setFarDraft(draft);
    } else {
      submission.mutate(draft);
    }
  });

  const isStored = submission.isPending || submission.isSuccess;
  return {
    picker,
    control,
    label,
    draftError: isSubmitted
      ? findDraftError(
          createDraft(picker.coordinates, label),
          addressCoordinates,
          targetPin,
        )
      : null,
    hasUnsentChanges: (picker.hasMoved || isDirty) && !isStored,
    isConfirmingDistance: farDraft !== null,
    isSending: isSubmitting || isStored,
    hasStorageError: submission.isError,
    submitForm,
    confirmDistance() {
      setFarDraft(null);
      if (farDraft) {
        submission.mutate(farDraft);
      }
    },
    cancelConfirmation: () => setFarDraft(null),
  };
}
