import type {ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {RootSiblingParent} from 'react-native-root-siblings';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {AppNavigation} from '@/navigation/AppNavigation';
import type {PlatformAdapters} from '@/platform/platformAdapters';
import {AccountTasks} from '@/shell/AccountTasks';
import {AppErrorBoundary} from '@/shell/AppErrorBoundary';
import {AppStateProvider} from '@/shell/AppStateProvider';
import {BackupTasks} from '@/shell/BackupTasks';
import {PlaceTasks} from '@/shell/PlaceTasks';
import {StartupGate} from '@/shell/StartupGate';
import {useThemeName} from '@/theme/useTheme';

export function App({
  platformAdapters,
}: {
  platformAdapters: PlatformAdapters;
}): ReactElement {
  const isDarkTheme = useThemeName() === 'dark';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar
            barStyle={isDarkTheme ? 'light-content' : 'dark-content'}
          />
          <RootSiblingParent>
            <AppErrorBoundary platformAdapters={platformAdapters}>
              <AppStateProvider crashReporter={platformAdapters.crashReporter}>
                <StartupGate platformAdapters={platformAdapters}>
                  <AppNavigation />
                  <PlaceTasks />
                  <AccountTasks />
                  <BackupTasks />
                </StartupGate>
              </AppStateProvider>
            </AppErrorBoundary>
          </RootSiblingParent>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
