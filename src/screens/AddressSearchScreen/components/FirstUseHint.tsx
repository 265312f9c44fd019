import type {ReactElement} from 'react';
import {View} from 'react-native';

import {BuildingIllustration} from '@/components/BuildingIllustration';
import {EmptyState} from '@/components/EmptyState';
import {getStateName, type StateCode} from '@/models/usStates';

interface FirstUseHintProps {
  stateCode: StateCode;
  isOffline: boolean;
}

export function FirstUseHint({
  stateCode,
  isOffline,
}: FirstUseHintProps): ReactElement {
  return (
    <View className="grow-[0.6] justify-center">
      <EmptyState
        illustration={<BuildingIllustration />}
        title={`Find a stop in ${getStateName(stateCode)}`}
        message={
          isOffline
            ? 'Search when you are back online, or add a place yourself now.'
            : 'Type a house number and street, like 100 Main St. Then pin the door you really use.'
        }
      />
    </View>
  );
}
