export interface AccountSettings {
  uid: string | null;
  email: string | null;
}

export const DEFAULT_ACCOUNT_SETTINGS: AccountSettings = {
  uid: null,
  email: null,
};
