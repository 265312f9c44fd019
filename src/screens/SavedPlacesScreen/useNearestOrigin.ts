import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';

import {useServiceContext} from '@/hooks/useServiceContext';
import type {Coordinates} from '@/models/coordinates';

const POSITION_STALE_TIME_MS = 60_000;

export type PositionFailure = 'denied' | 'unavailable';

interface NearestOrigin {
  coordinates: Coordinates | null;
  failure: PositionFailure | null;
  isLocating: boolean;
  retryPosition: () => void;
}

/** The position for the Nearest order. It is read only while that order is on screen. */
export function useNearestOrigin(isEnabled: boolean): NearestOrigin {
  const {location} = useServiceContext().platform;
  const isActive = useIsFocused() && isEnabled;
  const {data, isFetching, refetch} = useQuery({
    // With `isEnabled` in the key, choosing Nearest again starts a new request.
    queryKey: ['nearestOrigin', isEnabled],
    queryFn: () => location.getCurrentPosition(),
    enabled: isActive,
    gcTime: 0,
    // After a denial, each request could show the permission prompt again.
    staleTime: ({state}) =>
      state.data?.status === 'denied' ? Infinity : POSITION_STALE_TIME_MS,
  });
  const hasPosition = data?.status === 'available';

  // The user has usually driven to the next stop while the app was in the background.
  useEffect(() => {
    if (!isActive || !hasPosition) {
      return;
    }
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        refetch({cancelRefetch: false});
      }
    });
    return () => subscription.remove();
  }, [isActive, hasPosition, refetch]);

  return {
    coordinates: hasPosition ? data.coordinates : null,
    failure: data && data.status !== 'available' ? data.status : null,
    isLocating: isFetching,
    retryPosition: refetch,
  };
}
