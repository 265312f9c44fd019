export interface SessionCredentials {
  uid: string;
  token: string;
}

export interface SecureStorageAdapter {
  getCredentials(): Promise<SessionCredentials | null>;
  setCredentials(credentials: SessionCredentials): Promise<void>;
  clearCredentials(): Promise<void>;
}
