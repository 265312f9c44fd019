import {ApiError} from '@/api/apiError';
import {getSettings} from '@/database/settingsRepository';
import type {SqlExecutor} from '@/platform/sql';

import type {ServiceContext} from '../serviceContext';
import {
  clearSessionSettings,
  finishSignOut,
  reconcileSession,
  runWithSessionLock,
  SignedOutError,
  type Session,
} from './session';

interface AuthenticatedRequest<ResponseBody> {
  /** The account whose data the request carries. It is not sent under another. */
  expectedUid?: string;
  send: (token: string) => Promise<ResponseBody>;
  /** Runs in the transaction that verifies that the sign-in is still current. */
  storeResponse?: (
    transaction: SqlExecutor,
    responseBody: ResponseBody,
  ) => Promise<void>;
}

/** Rejects with `SignedOutError` when `session` has ended. */
function runSessionTransaction(
  context: ServiceContext,
  session: Session,
  callback?: (transaction: SqlExecutor) => Promise<void> | undefined,
): Promise<void> {
  return runWithSessionLock(context, () =>
    context.database.runTransaction(async transaction => {
      const {uid, signInId} = await getSettings(transaction);
      if (uid !== session.uid || signInId !== session.signInId) {
        throw new SignedOutError('The response belongs to an earlier signInId');
      }
      await callback?.(transaction);
    }),
  );
}

/**
 * Supplies the token to `send`. Rejects with `SignedOutError` when nobody is
 * signed in, when the sign-in ended before the response arrived, and on 401,
 * which also signs out.
 */
export async function sendAuthenticatedRequest<ResponseBody>(
  context: ServiceContext,
  {expectedUid, send, storeResponse}: AuthenticatedRequest<ResponseBody>,
): Promise<ResponseBody> {
  const session = await reconcileSession(context);
  if (!session || (expectedUid !== undefined && expectedUid !== session.uid)) {
    throw new SignedOutError('No session exists for the request');
  }

  let responseBody: ResponseBody;
  try {
    responseBody = await send(session.token);
  } catch (error) {
    if (error instanceof ApiError && error.status === 401) {
      await runSessionTransaction(context, session, transaction =>
        clearSessionSettings(transaction, 'expired'),
      );
      await finishSignOut(context);
      throw new SignedOutError('The server refused the token: status=401');
    }
    await runSessionTransaction(context, session);
    throw error;
  }
  await runSessionTransaction(context, session, transaction =>
    storeResponse?.(transaction, responseBody),
  );
  return responseBody;
}
