import {createContext, useContext} from 'react';

import {DEFAULT_SETTINGS, type Settings} from '@/models/settings';

export const SettingsProvider = createContext<Settings>(DEFAULT_SETTINGS);

/** The stored settings. They are read before the first screen renders. */
export function useSettings(): Settings {
  return useContext(SettingsProvider);
}
