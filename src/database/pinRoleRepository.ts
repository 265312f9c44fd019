import type {PinRole} from '@/models/communityPin';
import type {SqlExecutor} from '@/platform/sql';

import {upsertRows} from './statements';

interface PinRoleRow {
  uid: string;
  communityPinId: string;
  role: PinRole;
}

export async function findPinRole(
  executor: SqlExecutor,
  uid: string,
  communityPinId: string,
): Promise<PinRole | null> {
  const [row] = await executor.execute<PinRoleRow>(
    'SELECT * FROM pinRoles WHERE uid = ? AND communityPinId = ?',
    [uid, communityPinId],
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
