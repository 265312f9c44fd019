import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

import {subscribeToPinChanges} from '@/api/pinSubscription';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useServiceContext} from '@/hooks/useServiceContext';

function useIsInForeground(): boolean {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return appState !== 'background';
}

/** Keeps the socket open only while the calling component is on screen. */
export function useLivePinUpdates(
  placeKey: string,
  onChange: () => void,
): void {
  const {apiBaseUrl} = useServiceContext().platform.configuration;
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isEnabled = useIsOnline() && isFocused && isInForeground;
  useEffect(
    () =>
      isEnabled
        ? subscribeToPinChanges(apiBaseUrl, placeKey, onChange)
        : undefined,
    [isEnabled, apiBaseUrl, placeKey, onChange],
  );
}
