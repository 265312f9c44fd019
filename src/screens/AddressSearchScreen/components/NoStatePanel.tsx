import type {ReactElement} from 'react';
import {View} from 'react-native';

import {BuildingIllustration} from '@/components/BuildingIllustration';
import {EmptyState} from '@/components/EmptyState';
import {LabeledButton} from '@/components/LabeledButton';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {useIsCompactWindow} from '@/hooks/useIsCompactWindow';

import {ConnectionBanner} from './ConnectionBanner';

interface NoStatePanelProps {
  isOffline: boolean;
  onChooseState: () => void;
}

export function NoStatePanel({
  isOffline,
  onChooseState,
}: NoStatePanelProps): ReactElement {
  const isCompact = useIsCompactWindow();
  return (
    <ScreenScrollView contentContainerClassName="grow">
      {isOffline && <ConnectionBanner />}
      <View className="grow-[0.6] justify-center">
        <EmptyState
          illustration={
            isCompact && isOffline ? null : <BuildingIllustration />
          }
          title="Where are you working?"
          message="Every search stays inside the state you choose. We remember it for next time.">
          <LabeledButton label="Choose state" onPress={onChooseState} />
        </EmptyState>
      </View>
    </ScreenScrollView>
  );
}
