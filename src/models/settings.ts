import {
  DEFAULT_ACCOUNT_SETTINGS,
  type AccountSettings,
} from './accountSettings';
import {DEFAULT_BACKUP_SETTINGS, type BackupSettings} from './backupSettings';
import type {StateCode} from './usStates';

export type MapApp = 'google' | 'apple' | 'waze';
export type PlaceSortOrder = 'lastVisited' | 'name' | 'nearest';

export interface Settings extends AccountSettings, BackupSettings {
  safetyAcknowledged: boolean;
  selectedState: StateCode | null;
  /** Most recent first, including `selectedState`. */
  recentStates: StateCode[];
  placeSortOrder: PlaceSortOrder;
  isSatelliteEnabled: boolean;
  /** Null until the user has been asked. */
  mapApp: MapApp | null;
}

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_ACCOUNT_SETTINGS,
  ...DEFAULT_BACKUP_SETTINGS,
  safetyAcknowledged: false,
  selectedState: null,
  recentStates: [],
  placeSortOrder: 'lastVisited',
  isSatelliteEnabled: false,
  mapApp: null,
};
