import {DEFAULT_SETTINGS, type Settings} from '@/models/settings';
import type {SqlExecutor} from '@/platform/sql';

import {upsertRows} from './statements';

export async function getSettings(executor: SqlExecutor): Promise<Settings> {
  const rows = await executor.execute<{name: string; jsonValue: string}>(
    'SELECT name, jsonValue FROM settings',
  );
  const storedEntries = rows.map(row => [row.name, JSON.parse(row.jsonValue)]);
  return {...DEFAULT_SETTINGS, ...Object.fromEntries(storedEntries)};
}

export async function updateSettings(
  executor: SqlExecutor,
  changes: Partial<Settings>,
): Promise<void> {
  const rows = Object.entries(changes).map(([name, value]) => ({
    name,
    jsonValue: JSON.stringify(value),
  }));
  await upsertRows(executor, 'settings', rows);
}
