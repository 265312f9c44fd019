import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {Coordinates} from '@/models/coordinates';
import type {PlaceAddress} from '@/models/savedPlace';
import type {TypedAddress} from '@/models/typedAddress';
import type {StateCode} from '@/models/usStates';

export type TabRoutes = {
  Search: undefined;
  Saved: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  SafetyNotice: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  StatePicker: undefined;
  AddPlace: {stateCode: StateCode; query: string};
  AddPlacePosition: {stateCode: StateCode; typedAddress: TypedAddress};
  PlaceOverview: {address: PlaceAddress};
  EntranceEditor: {address: PlaceAddress; initialCoordinates?: Coordinates};
  NoteEditor: {address: PlaceAddress};
  Contribute: {address: PlaceAddress};
  MyContributions: undefined;
  SignIn: undefined;
  AccountBackup: undefined;
  Restore: undefined;
  Export: undefined;
  Import: undefined;
  RecentlyDeleted: undefined;
  SafetyPrivacy: undefined;
};

export type StackScreenProps<RouteName extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, RouteName>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
