import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {EmptyState} from '@/components/EmptyState';
import {LAYER_ICONS} from '@/components/EntrancePin';
import {IconTile} from '@/components/IconTile';
import {LabeledButton} from '@/components/LabeledButton';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {useSettings} from '@/hooks/useSettings';

export function NoContributions(): ReactElement {
  const navigation = useNavigation();
  const {uid} = useSettings();
  const illustration = (
    <IconTile icon={LAYER_ICONS.community} tone="community" isLarge />
  );
  return (
    <ScreenScrollView contentContainerClassName="grow justify-center pb-20">
      {uid === null ? (
        <EmptyState
          illustration={illustration}
          title="Sign in to see your contributions"
          message="Anything still waiting to be sent is kept until you sign in to the same account.">
          <LabeledButton
            label="Sign in"
            onPress={() => navigation.navigate('SignIn')}
          />
        </EmptyState>
      ) : (
        <EmptyState
          illustration={illustration}
          title="No contributions yet"
          message="Open a place and choose Community to share, correct or confirm its entrance."
        />
      )}
    </ScreenScrollView>
  );
}
