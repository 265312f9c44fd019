import {uniq} from 'es-toolkit';

import {getSettings, updateSettings} from '@/database/settingsRepository';
import type {Settings} from '@/models/settings';
import type {StateCode} from '@/models/usStates';

import type {ServiceContext} from './serviceContext';

const MAX_RECENT_STATE_COUNT = 4;

export async function saveSettings(
  context: ServiceContext,
  changes: Partial<Settings>,
): Promise<void> {
  await updateSettings(context.database, changes);
  await context.notifyChange('settings');
}

export async function selectState(
  context: ServiceContext,
  stateCode: StateCode,
): Promise<void> {
  const {recentStates} = await getSettings(context.database);
  await saveSettings(context, {
    selectedState: stateCode,
    recentStates: uniq([stateCode, ...recentStates]).slice(
      0,
      MAX_RECENT_STATE_COUNT,
    ),
  });
}
