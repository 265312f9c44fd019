import {Mutex} from 'es-toolkit';

import {getSettings, updateSettings} from '@/database/settingsRepository';
import {DEFAULT_ACCOUNT_SETTINGS} from '@/models/accountSettings';
import {SIGNED_OUT_BACKUP_SETTINGS} from '@/models/backupSettings';
import {ExpectedError} from '@/models/expectedError';
import type {SessionCredentials} from '@/platform/secureStorage';
import type {SqlExecutor} from '@/platform/sql';

import {defineContextState} from '../contextState';
import {reportError} from '../errorReporting';
import type {ServiceContext} from '../serviceContext';

export interface Session extends SessionCredentials {
  signInId: string | null;
}

/** Nobody is signed in, or the sign-in that began the operation has ended. */
export class SignedOutError extends ExpectedError {
  override name = 'SignedOutError';
}

const getSessionMutex = defineContextState(() => new Mutex());

/**
 * Serializes the operations that span secure storage and SQLite, which share
 * no transaction. It is not reentrant, and must not be held during a request.
 */
export async function runWithSessionLock<Result>(
  context: ServiceContext,
  operation: () => Promise<Result>,
): Promise<Result> {
  const mutex = getSessionMutex(context);
  await mutex.acquire();
  try {
    return await operation();
  } finally {
    mutex.release();
  }
}

export async function getSignedInUid(executor: SqlExecutor): Promise<string> {
  const {uid} = await getSettings(executor);
  if (uid === null) {
    throw new SignedOutError('Expected a signed-in account: uid=null');
  }
  return uid;
}

/** Ends the session in SQLite. `reconcileSession` then removes its token. */
export async function clearSessionSettings(
  transaction: SqlExecutor,
  reason: 'requested' | 'expired',
): Promise<void> {
  const {email, backupEnabled} = await getSettings(transaction);
  await updateSettings(transaction, {
    ...DEFAULT_ACCOUNT_SETTINGS,
    ...SIGNED_OUT_BACKUP_SETTINGS,
    expiredSession:
      reason === 'expired' ? {email, wasBackupEnabled: backupEnabled} : null,
  });
}

/**
 * Makes secure storage and SQLite agree, and returns the session, if any. A
 * Keychain entry outlives an uninstall, and a database that was copied to a new
 * phone arrives without one.
 */
export async function reconcileSession(
  context: ServiceContext,
): Promise<Session | null> {
  const {database, platform} = context;
  let hasExpired = false;
  const session = await runWithSessionLock(context, async () => {
    const {uid, signInId} = await getSettings(database);
    if (uid !== null) {
      const credentials = await platform.secureStorage.getCredentials();
      if (credentials?.uid === uid) {
        return {...credentials, signInId};
      }
      await database.runTransaction(transaction =>
        clearSessionSettings(transaction, 'expired'),
      );
      hasExpired = true;
    }
    // A token without a uid is never sent, and the next call retries its removal.
    await platform.secureStorage
      .clearCredentials()
      .catch(error => reportError(platform.crashReporter, error));
    return null;
  });
  if (hasExpired) {
    await context.notifyChange('settings');
  }
  return session;
}

/** Completes a sign-out whose `clearSessionSettings` has been committed. */
export async function finishSignOut(context: ServiceContext): Promise<void> {
  await reconcileSession(context);
  await context.notifyChange('settings', 'contributions');
}
