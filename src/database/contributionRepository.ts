import type {Contribution} from '@/models/contribution';
import type {SqlExecutor} from '@/platform/sql';

import {upsertRows} from './statements';

export async function findContribution(
  executor: SqlExecutor,
  contributionId: string,
): Promise<Contribution | null> {
  const [contribution] = await executor.execute<Contribution>(
    'SELECT * FROM contributions WHERE id = ?',
    [contributionId],
  );
  return contribution ?? null;
}

/** Newest first, by insertion order, which a clock change cannot disturb. */
export function listContributions(
  executor: SqlExecutor,
  uid: string,
): Promise<Contribution[]> {
  return executor.execute(
    'SELECT * FROM contributions WHERE uid = ? ORDER BY rowid DESC',
    [uid],
  );
}

/** The queued and rejected contributions, oldest first: at most one for each place. */
export function listUnresolvedContributions(
  executor: SqlExecutor,
  uid: string,
): Promise<Contribution[]> {
  return executor.execute(
    "SELECT * FROM contributions WHERE uid = ? AND state != 'accepted' ORDER BY rowid",
    [uid],
  );
}

/** The account's newest accepted or rejected contribution for the address. */
export async function findLastSettledContributionId(
  executor: SqlExecutor,
  uid: string,
  placeKey: string,
): Promise<string | null> {
  const [row] = await executor.execute<{id: string}>(
    `SELECT id FROM contributions
     WHERE uid = ? AND placeKey = ? AND state IN ('accepted', 'rejected')
     ORDER BY rowid DESC LIMIT 1`,
    [uid, placeKey],
  );
  return row?.id ?? null;
}

export async function upsertContribution(
  executor: SqlExecutor,
  contribution: Contribution,
): Promise<void> {
  await upsertRows(executor, 'contributions', [contribution]);
}

/** Does nothing when the contribution has been deleted or replaced. */
export async function updateContribution(
  executor: SqlExecutor,
  contributionId: string,
  changes: Partial<Contribution>,
): Promise<void> {
  const assignments = Object.keys(changes).map(column => `${column} = ?`);
  await executor.execute(
    `UPDATE contributions SET ${assignments.join(', ')} WHERE id = ?`,
    [...Object.values(changes), contributionId],
  );
}

export async function deleteContribution(
  executor: SqlExecutor,
  contributionId: string,
): Promise<void> {
  await executor.execute('DELETE FROM contributions WHERE id = ?', [
    contributionId,
  ]);
}

export async function deleteUnresolvedContribution(
  executor: SqlExecutor,
  uid: string,
  placeKey: string,
): Promise<void> {
  await executor.execute(
    "DELETE FROM contributions WHERE uid = ? AND placeKey = ? AND state != 'accepted'",
    [uid, placeKey],
  );
}

export async function deleteAccountContributions(
  executor: SqlExecutor,
  uid: string,
): Promise<void> {
  await executor.execute('DELETE FROM contributions WHERE uid = ?', [uid]);
}
