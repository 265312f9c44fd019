import {createApiClient, type ApiClient} from '@/api/apiClient';
import {openDatabase} from '@/database/openDatabase';
import type {PlatformAdapters} from '@/platform/platformAdapters';
import type {SqlConnection} from '@/platform/sql';

/** A group of SQLite data. It is the first element of each query key that reads it. */
export type LocalResource =
  'places' | 'settings' | 'communityPinCache' | 'contributions';

/** The dependencies that every service takes as its first parameter. */
export interface ServiceContext {
  platform: PlatformAdapters;
  database: SqlConnection;
  apiClient: ApiClient;
  /** Call after a commit. Resolves once the visible screens have reread `resources`. */
  notifyChange: (...resources: LocalResource[]) => Promise<void>;
}

export async function createServiceContext(
  platform: PlatformAdapters,
  notifyChange: ServiceContext['notifyChange'],
): Promise<ServiceContext> {
  return {
    platform,
    database: await openDatabase(platform.sql),
    apiClient: createApiClient(platform.configuration.apiBaseUrl),
    notifyChange,
  };
}
