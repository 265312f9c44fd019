import {useNavigation} from '@react-navigation/native';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type {ReactElement} from 'react';

import {ListRow} from '@/components/ListRow';
import {findQueryProblem} from '@/models/addressQuery';
import type {StackRoutes} from '@/navigation/routes';

export function AddPlaceCard({
  stateCode,
  query,
}: StackRoutes['AddPlace']): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={MapPinPlus}
      title="Add it myself"
      subtitle="For an unlisted building"
      onPress={() =>
        navigation.navigate('AddPlace', {
          stateCode,
          query: findQueryProblem(query) === 'tooLong' ? '' : query,
        })
      }
      className="mt-4 rounded-card border-b-0 bg-surfaceMuted px-4"
    />
  );
}
