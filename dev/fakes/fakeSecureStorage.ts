import type {
  SecureStorageAdapter,
  SessionCredentials,
} from '@/platform/secureStorage';

export class FakeSecureStorage implements SecureStorageAdapter {
  credentials: SessionCredentials | null = null;

  async getCredentials(): Promise<SessionCredentials | null> {
    return this.credentials;
  }

  async setCredentials(credentials: SessionCredentials): Promise<void> {
    this.credentials = credentials;
  }

  async clearCredentials(): Promise<void> {
    this.credentials = null;
  }
}
