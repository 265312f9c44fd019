import type {PinRole} from '@/models/communityPin';
import type {SqlExecutor} from '@/platform/sql';

import {upsertRows} from './statements';

export async function findPinRole(
  executor: SqlExecutor,
  communityPinId: string,
): Promise<PinRole | null> {
  const [row] = await executor.execute<{role: PinRole}>(
    'SELECT role FROM pinRoles WHERE communityPinId = ?',
    [communityPinId],
  );
  return row?.role ?? null;
}

/** A role names no account, so that a new account on this phone cannot confirm the pin again. */
export async function upsertPinRole(
  executor: SqlExecutor,
  communityPinId: string,
  role: PinRole,
): Promise<void> {
  await upsertRows(executor, 'pinRoles', [{communityPinId, role}]);
}
