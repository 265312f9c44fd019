import {openDatabase} from '@/database/openDatabase';
import type {PlatformAdapters} from '@/platform/platformAdapters';

import {createFakeAdapters, type FakeAdapters} from '../../fakes/fakeAdapters';
import {seedDatabase} from '../../testing/seedDatabase';
import {CRASH_REPORT_PREFIX} from '../previewControls';
import {
  storedCredentials,
  storedSelectedState,
  storedStartupRequest,
  storedSwitches,
  updateSwitches,
} from '../previewState';
import {API_PATH, OFFLINE_COOKIE_NAME} from '../proxyRoutes';
import {browserFiles} from './browserFiles';
import {deleteStoredDatabase, loadSqlOptions} from './databaseStorage';

const WRITE_STATEMENT_PATTERN = /\b(INSERT|UPDATE|DELETE)\b/;

function applySwitches(fakes: FakeAdapters): void {
  const {isOffline, mapMode, locationMode, databaseMode} = storedSwitches.get();
  document.cookie = `${OFFLINE_COOKIE_NAME}=${isOffline}; path=${API_PATH}`;
  fakes.connectivity.setOnline(!isOffline);
  fakes.map.mode = mapMode;
  fakes.location.mode = locationMode;
  fakes.sql.isOpenFailing = databaseMode === 'open-fails';
  fakes.sql.failingStatementPattern =
    databaseMode === 'writes-fail' ? WRITE_STATEMENT_PATTERN : null;
}

async function createFakesForStartupRequest(): Promise<FakeAdapters> {
  const {
    shouldReset,
    seed,
    credentials,
    switches = {},
  } = storedStartupRequest.get() ?? {};
  storedStartupRequest.set(null);
  updateSwitches(switches);
  if (shouldReset) {
    await deleteStoredDatabase();
    storedCredentials.set(null);
    storedSelectedState.set(null);
  }
  if (credentials) {
    storedCredentials.set(credentials);
  }
  const fakes = createFakeAdapters(await loadSqlOptions());
  if (seed) {
    await seedDatabase(await openDatabase(fakes.sql), seed);
  }
  return fakes;
}

/** The fakes, connected to the panel's switches and to the browser's storage, clipboard and files. */
export async function createPreviewAdapters(): Promise<PlatformAdapters> {
  const fakes = await createFakesForStartupRequest();
  applySwitches(fakes);
  storedSwitches.subscribe(() => applySwitches(fakes));
  storedStartupRequest.subscribe(
    () => storedStartupRequest.get() && location.reload(),
  );
  window.preview = {fakes, files: browserFiles, updateSwitches};
  return {
    ...fakes,
    clipboard: {copyText: text => navigator.clipboard.writeText(text)},
    configuration: {
      ...fakes.configuration,
      apiBaseUrl: location.origin + API_PATH,
    },
    crashReporter: {
      recordError: error => console.error(CRASH_REPORT_PREFIX, error),
    },
    files: browserFiles,
    secureStorage: {
      getCredentials: async () => storedCredentials.get(),
      setCredentials: async credentials => storedCredentials.set(credentials),
      clearCredentials: async () => storedCredentials.set(null),
    },
  };
}
