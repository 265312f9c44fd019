import {useMutation} from '@tanstack/react-query';

import {useServiceContext} from '@/hooks/useServiceContext';
import type {Coordinates} from '@/models/coordinates';
import type {PositionResult} from '@/platform/location';

// A larger error could put the pin on another side of the building.
const MAX_DOOR_ACCURACY_METERS = 25;

type AvailablePosition = Extract<PositionResult, {status: 'available'}>;
type PositionOutcome =
  PositionResult | (Omit<AvailablePosition, 'status'> & {status: 'imprecise'});

export interface CurrentPosition {
  outcome: PositionOutcome | undefined;
  isLocating: boolean;
  requestPosition: () => void;
  /** Clears the outcome, and discards the result of a request in progress. */
  resetPosition: () => void;
}

function classifyPosition(result: PositionResult): PositionOutcome {
  return result.status === 'available' &&
    result.accuracyMeters > MAX_DOOR_ACCURACY_METERS
    ? {...result, status: 'imprecise'}
    : result;
}

/** Reads a fresh position on request, and reports it if it is precise enough for a door. */
export function useCurrentPosition(
  onPrecisePosition: (coordinates: Coordinates) => void,
): CurrentPosition {
  const {location} = useServiceContext().platform;
  const {data, isPending, isIdle, mutate, reset} = useMutation({
    mutationFn: async () =>
      classifyPosition(await location.getCurrentPosition()),
  });
  return {
    outcome: data,
    isLocating: isPending,
    // A callback passed to `mutate` does not run after `reset` or an unmount.
    requestPosition: () =>
      mutate(undefined, {
        onSuccess: outcome => {
          if (outcome.status === 'available') {
            onPrecisePosition(outcome.coordinates);
          }
        },
      }),
    resetPosition: () => {
      if (!isIdle) {
        reset();
      }
    },
  };
}
