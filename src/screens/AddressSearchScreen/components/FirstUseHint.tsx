import type {ReactElement} from 'react';
import {View} from 'react-native';

import {BuildingIllustration} from '@/components/BuildingIllustration';
import {EmptyState} from '@/components/EmptyState';
import {useIsCompactWindow} from '@/hooks/useIsCompactWindow';
import {EXAMPLE_QUERY} from '@/models/addressQuery';
import {getStateName, type StateCode} from '@/models/usStates';

interface FirstUseHintProps {
  stateCode: StateCode;
  isOffline: boolean;
}

export function FirstUseHint({
  stateCode,
  isOffline,
}: FirstUseHintProps): ReactElement {
  const isCompact = useIsCompactWindow();
  return (
    <View className="grow-[0.6] justify-center">
      <EmptyState
        illustration={isCompact && isOffline ? null : <BuildingIllustration />}
        title={`Find a stop in ${getStateName(stateCode)}`}
        message={
          isOffline
            ? 'Search when you are back online, or add a place yourself now.'
            : `Type an address, like ${EXAMPLE_QUERY}. Then pin the door you really use.`
        }
      />
    </View>
  );
}
