import {useNavigation} from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';

import {StatusBanner} from '@/components/StatusBanner';

export function ConnectionBanner(): ReactElement {
  const navigation = useNavigation();
  return (
    <StatusBanner
      tone="warning"
      icon={WifiOff}
      message="Search needs a connection"
      action={{
        label: 'Open Saved',
        onPress: () => navigation.navigate('Tabs', {screen: 'Saved'}),
      }}
      className="mt-5"
    />
  );
}
