import {useNavigation} from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';

import {BuildingIllustration} from '@/components/BuildingIllustration';
import {EmptyState} from '@/components/EmptyState';
import {LabeledButton} from '@/components/LabeledButton';
import {ScreenScrollView} from '@/components/ScreenScrollView';

export function NoSavedPlaces(): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenScrollView contentContainerClassName="grow justify-center">
      <EmptyState
        illustration={<BuildingIllustration />}
        title="No saved places yet — search an address to start.">
        <LabeledButton
          label="Search an address"
          icon={Search}
          onPress={() => navigation.navigate('Tabs', {screen: 'Search'})}
        />
        <LabeledButton
          label="Restore or import"
          variant="link"
          isCompact
          onPress={() => navigation.navigate('Restore')}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}
