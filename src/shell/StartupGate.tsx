import {useEffect, type ReactElement, type ReactNode} from 'react';
import {StatusBar} from 'react-native';

import {useAppStartup} from '@/hooks/useAppStartup';
import {ServiceContextProvider} from '@/hooks/useServiceContext';
import {SettingsProvider} from '@/hooks/useSettings';
import type {PlatformAdapters} from '@/platform/platformAdapters';
import {DatabaseErrorScreen} from '@/screens/FatalErrorScreen/DatabaseErrorScreen';

interface StartupGateProps {
  platformAdapters: PlatformAdapters;
  children: ReactNode;
}

/** Keeps the splash screen up until the database is open, then provides it to `children`. */
export function StartupGate({
  platformAdapters,
  children,
}: StartupGateProps): ReactElement {
  const startup = useAppStartup(platformAdapters);

  useEffect(() => {
    if (startup.status !== 'loading') {
      platformAdapters.splashScreen.hide();
    }
  }, [startup.status, platformAdapters]);

  if (startup.status === 'loading') {
    // The splash screen is dark blue in both themes.
    return <StatusBar barStyle="light-content" />;
  }
  if (startup.status === 'failed') {
    return (
      <DatabaseErrorScreen error={startup.error} onRetry={startup.retry} />
    );
  }
  return (
    <ServiceContextProvider value={startup.context}>
      <SettingsProvider value={startup.settings}>{children}</SettingsProvider>
    </ServiceContextProvider>
  );
}
