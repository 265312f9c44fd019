import {useEffect} from 'react';
import {AppState} from 'react-native';

import type {ServiceContext} from '@/services/serviceContext';

import {useServiceMutation} from './useServiceMutation';

/** Runs a service at launch and on each return to the foreground. */
export function useAppOpenTask(
  runService: (context: ServiceContext) => Promise<unknown>,
): void {
  const {mutate: runTask} = useServiceMutation(runService);
  useEffect(() => {
    runTask();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        runTask();
      }
    });
    return () => subscription.remove();
  }, [runTask]);
}
