import {useSyncExternalStore} from 'react';

import {useServiceContext} from './useServiceContext';

export function useIsOnline(): boolean {
  const {connectivity} = useServiceContext().platform;
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
