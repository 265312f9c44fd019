import type {FilesAdapter} from '@/platform/files';
import type {SessionCredentials} from '@/platform/secureStorage';

import type {FakeAdapters} from '../fakes/fakeAdapters';
import type {LocationMode} from '../fakes/fakeLocation';
import type {MapMode} from '../fakes/map/fakeMap';
import type {DatabaseSeed} from '../testing/seedDatabase';

export interface PreviewSwitches {
  isOffline: boolean;
  mapMode: MapMode;
  locationMode: LocationMode;
  databaseMode: 'working' | 'writes-fail' | 'open-fails';
}

/** Applied once, at the next start of the app. */
export interface StartupRequest {
  /** Deletes the database and the credentials first, as a new installation would. */
  shouldReset?: boolean;
  seed?: DatabaseSeed;
  credentials?: SessionCredentials;
  switches?: Partial<PreviewSwitches>;
}

export const STARTUP_REQUEST_STORAGE_KEY = 'preview.startupRequest';

/** Starts each console error that stands for a crash report. */
export const CRASH_REPORT_PREFIX = 'Crash report:';

declare global {
  interface Window {
    /** For end-to-end tests, benchmarks and the browser's console. */
    preview: {
      fakes: Pick<FakeAdapters, 'map' | 'splashScreen' | 'sql'>;
      files: FilesAdapter;
      updateSwitches(changes: Partial<PreviewSwitches>): void;
    };
  }
}
