import type {PinRole} from '@/models/communityPin';
import type {SqlExecutor} from '@/platform/sql';

import {upsertRows} from './statements';

interface PinRoleRow {
  uid: string;
  communityPinId: string;
  role: PinRole;
}

/** Covers every account, so that one phone cannot confirm a pin twice. */
export async function findPinRole(
  executor: SqlExecutor,
  communityPinId: string,
): Promise<PinRole | null> {
  const [row] = await executor.execute<PinRoleRow>(
    'SELECT * FROM pinRoles WHERE communityPinId = ?',
    [communityPinId],
  );
  return row?.role ?? null;
}

export async function upsertPinRole(
  executor: SqlExecutor,
  row: PinRoleRow,
): Promise<void> {
  await upsertRows(executor, 'pinRoles', [row]);
}

export async function deleteAccountPinRoles(
  executor: SqlExecutor,
  uid: string,
): Promise<void> {
  await executor.execute('DELETE FROM pinRoles WHERE uid = ?', [uid]);
}
