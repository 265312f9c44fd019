import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import {useSettings} from '@/hooks/useSettings';
import {AccountBackupScreen} from '@/screens/AccountBackupScreen/AccountBackupScreen';
import {AddPlacePositionScreen} from '@/screens/AddPlacePositionScreen/AddPlacePositionScreen';
import {AddPlaceScreen} from '@/screens/AddPlaceScreen/AddPlaceScreen';
import {ContributeScreen} from '@/screens/ContributeScreen/ContributeScreen';
import {EntranceEditorScreen} from '@/screens/EntranceEditorScreen/EntranceEditorScreen';
import {ExportScreen} from '@/screens/ExportScreen/ExportScreen';
import {ImportScreen} from '@/screens/ImportScreen/ImportScreen';
import {MyContributionsScreen} from '@/screens/MyContributionsScreen/MyContributionsScreen';
import {NoteEditorScreen} from '@/screens/NoteEditorScreen/NoteEditorScreen';
import {PlaceOverviewScreen} from '@/screens/PlaceOverviewScreen/PlaceOverviewScreen';
import {RecentlyDeletedScreen} from '@/screens/RecentlyDeletedScreen/RecentlyDeletedScreen';
import {RestoreScreen} from '@/screens/RestoreScreen/RestoreScreen';
import {SafetyNoticeScreen} from '@/screens/SafetyNoticeScreen/SafetyNoticeScreen';
import {SafetyPrivacyScreen} from '@/screens/SafetyPrivacyScreen/SafetyPrivacyScreen';
import {SignInScreen} from '@/screens/SignInScreen/SignInScreen';
import {StatePickerScreen} from '@/screens/StatePickerScreen/StatePickerScreen';

import type {StackRoutes, StackScreenProps} from './routes';
import {StackScreenLayout} from './StackScreenLayout';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

function renderScreenLayout({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return <StackScreenLayout>{children}</StackScreenLayout>;
}

/** Above a modal, iOS defaults to a page sheet, whose offset defeats keyboard avoidance. */
function getSignInOptions({
  navigation,
}: StackScreenProps<'SignIn'>): NativeStackNavigationOptions {
  const isAboveModal = navigation
    .getState()
    .routes.some(({name}) => name === 'Contribute');
  return {presentation: isAboveModal ? 'fullScreenModal' : 'card'};
}

export function StackNavigator(): ReactElement {
  const {safetyAcknowledged} = useSettings();
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        // From iOS 26, a rightward drag of a map would otherwise go back.
        fullScreenGestureEnabled: false,
        animation: isMotionReduced ? 'fade' : 'default',
      }}>
      {safetyAcknowledged ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="PlaceOverview" component={PlaceOverviewScreen} />
          <Stack.Screen
            name="AddPlacePosition"
            component={AddPlacePositionScreen}
          />
          <Stack.Screen
            name="SignIn"
            component={SignInScreen}
            options={getSignInOptions}
          />
          <Stack.Screen
            name="MyContributions"
            component={MyContributionsScreen}
          />
          <Stack.Screen name="AccountBackup" component={AccountBackupScreen} />
          <Stack.Screen name="Restore" component={RestoreScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen
            name="RecentlyDeleted"
            component={RecentlyDeletedScreen}
          />
          <Stack.Screen name="SafetyPrivacy" component={SafetyPrivacyScreen} />
          {/* Editors are cards: a native modal would cover toasts and confirmations. */}
          <Stack.Group
            screenOptions={{
              animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
              animationDuration: 250,
            }}>
            <Stack.Screen name="AddPlace" component={AddPlaceScreen} />
            <Stack.Screen
              name="EntranceEditor"
              component={EntranceEditorScreen}
            />
            <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
            <Stack.Screen name="Export" component={ExportScreen} />
          </Stack.Group>
          <Stack.Group
            screenOptions={{
              presentation: 'transparentModal',
              animation: 'fade',
            }}>
            <Stack.Screen name="StatePicker" component={StatePickerScreen} />
            <Stack.Screen name="Contribute" component={ContributeScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="SafetyNotice" component={SafetyNoticeScreen} />
      )}
    </Stack.Navigator>
  );
}
