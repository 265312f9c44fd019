import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';

import {useIsOnline} from '@/hooks/useIsOnline';
import {useSettings} from '@/hooks/useSettings';
import {extractPlaceAddress, type PlaceAddress} from '@/models/savedPlace';

import {RequirementSheet, type Requirement} from './RequirementSheet';

interface ContributeAction {
  openContribute: () => void;
  /** Returns true if the user can contribute. Otherwise it opens the explanation. */
  checkRequirements: () => boolean;
  requirementSheet: ReactElement;
}

export function useContributeAction(address: PlaceAddress): ContributeAction {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {uid} = useSettings();
  const [requirement, setRequirement] = useState<Requirement>('account');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function findUnmetRequirement(): Requirement | null {
    if (!address.providerRef) {
      return 'providerAddress';
    }
    if (!isOnline) {
      return 'connection';
    }
    return uid === null ? 'account' : null;
  }

  function checkRequirements(): boolean {
    const unmetRequirement = findUnmetRequirement();
    if (unmetRequirement) {
      setRequirement(unmetRequirement);
      setIsSheetOpen(true);
    }
    return unmetRequirement === null;
  }

  return {
    checkRequirements,
    openContribute: () => {
      if (checkRequirements()) {
        navigation.navigate('Contribute', {
          address: extractPlaceAddress(address),
        });
      }
    },
    requirementSheet: (
      <RequirementSheet
        requirement={requirement}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSignIn={() => {
          setIsSheetOpen(false);
          navigation.navigate('SignIn');
        }}
      />
    ),
  };
}
