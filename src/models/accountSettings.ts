/** A session that ended without the user asking, kept until the next sign-in. */
interface ExpiredSession {
  email: string | null;
  wasBackupEnabled: boolean;
}

export interface AccountSettings {
  uid: string | null;
  email: string | null;
  /** New at each sign-in, so that two sign-ins to one account are distinguishable. */
  signInId: string | null;
  /** The phone's time when the stored token arrived. */
  tokenReceivedAt: string | null;
  expiredSession: ExpiredSession | null;
}

export const DEFAULT_ACCOUNT_SETTINGS: AccountSettings = {
  uid: null,
  email: null,
  signInId: null,
  tokenReceivedAt: null,
  expiredSession: null,
};
