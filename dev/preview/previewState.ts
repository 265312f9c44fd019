import type {StateCode} from '@/models/usStates';
import type {SessionCredentials} from '@/platform/secureStorage';

import {
  STARTUP_REQUEST_STORAGE_KEY,
  type PreviewSwitches,
  type StartupRequest,
} from './previewControls';
import {StoredValue} from './storedValue';

export const DEFAULT_SWITCHES: PreviewSwitches = {
  isOffline: false,
  mapMode: 'working',
  locationMode: 'precise',
  databaseMode: 'working',
};

export const storedSwitches = new StoredValue(
  'preview.switches',
  DEFAULT_SWITCHES,
);

export const storedStartupRequest = new StoredValue<StartupRequest | null>(
  STARTUP_REQUEST_STORAGE_KEY,
  null,
);

export const storedCredentials = new StoredValue<SessionCredentials | null>(
  'preview.credentials',
  null,
);

/** A copy of the app's setting, for the panel's list of sample addresses. */
export const storedSelectedState = new StoredValue<StateCode | null>(
  'preview.selectedState',
  null,
);

export function updateSwitches(changes: Partial<PreviewSwitches>): void {
  storedSwitches.set({...storedSwitches.get(), ...changes});
}
