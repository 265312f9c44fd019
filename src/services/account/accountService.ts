import dayjs from 'dayjs';
import {nanoid} from 'nanoid';

import {
  deleteServerAccount,
  postCodeRequest,
  postCodeVerification,
  postSignOut,
  postTokenRefresh,
} from '@/api/accountApi';
import {deleteAccountContributions} from '@/database/contributionRepository';
import {getSettings, updateSettings} from '@/database/settingsRepository';
import {getCurrentTimestamp} from '@/models/timestamps';

import {reportError} from '../errorReporting';
import type {ServiceContext} from '../serviceContext';
import {sendAuthenticatedRequest} from './authenticatedRequest';
import {
  clearSessionSettings,
  finishSignOut,
  getSignedInUid,
  reconcileSession,
  runWithSessionLock,
  SignedOutError,
} from './session';

const TOKEN_RENEWAL_AGE_DAYS = 7;

export function requestSignInCode(
  {apiClient}: ServiceContext,
  email: string,
): Promise<void> {
  return postCodeRequest(apiClient, {email});
}

export async function signIn(
  context: ServiceContext,
  {email, code}: {email: string; code: string},
): Promise<void> {
  const {apiClient, database, platform} = context;
  const {signInId: initialSignInId} = await getSettings(database);
  const {uid, token} = await postCodeVerification(apiClient, {email, code});
  await runWithSessionLock(context, async () => {
    if ((await getSettings(database)).signInId !== initialSignInId) {
      throw new SignedOutError('signInId changed during code verification');
    }
    await platform.secureStorage.setCredentials({uid, token});
    await database.runTransaction(async transaction => {
      await clearSessionSettings(transaction, 'requested');
      await updateSettings(transaction, {
        uid,
        email,
        signInId: nanoid(),
        tokenReceivedAt: getCurrentTimestamp(),
      });
    });
  });
  await context.notifyChange('settings');
}

/** Keeps local data, and succeeds without a network or a readable token. */
export async function signOut(context: ServiceContext): Promise<void> {
  const reportFailure = (error: unknown): void =>
    reportError(context.platform.crashReporter, error);
  const session = await reconcileSession(context).catch(reportFailure);
  await context.database.runTransaction(transaction =>
    clearSessionSettings(transaction, 'requested'),
  );
  await finishSignOut(context);
  if (session && context.platform.connectivity.isOnline()) {
    // Not awaited: the phone no longer has the token, so revocation is best effort.
    postSignOut(context.apiClient, session.token).catch(reportFailure);
  }
}

/** Keeps places, entrances and notes. A failed request changes nothing. */
export async function deleteAccount(context: ServiceContext): Promise<void> {
  await sendAuthenticatedRequest(context, {
    send: token => deleteServerAccount(context.apiClient, token),
    storeResponse: async transaction => {
      const uid = await getSignedInUid(transaction);
      await deleteAccountContributions(transaction, uid);
      await clearSessionSettings(transaction, 'requested');
    },
  });
  await finishSignOut(context);
}

function isRenewalDue(tokenReceivedAt: string | null): boolean {
  // The absolute value covers a token that arrived while the clock was ahead.
  return (
    tokenReceivedAt !== null &&
    Math.abs(dayjs().diff(tokenReceivedAt, 'day')) >= TOKEN_RENEWAL_AGE_DAYS
  );
}

/** The app-open task: reconciles the stored session and renews a week-old token. */
export async function maintainSession(context: ServiceContext): Promise<void> {
  const {apiClient, database, platform} = context;
  await reconcileSession(context);
  const {tokenReceivedAt} = await getSettings(database);
  if (!isRenewalDue(tokenReceivedAt) || !platform.connectivity.isOnline()) {
    return;
  }
  await sendAuthenticatedRequest(context, {
    send: token => postTokenRefresh(apiClient, token),
    storeResponse: async (transaction, {uid, token}) => {
      await platform.secureStorage.setCredentials({uid, token});
      await updateSettings(transaction, {
        tokenReceivedAt: getCurrentTimestamp(),
      });
    },
  });
}
