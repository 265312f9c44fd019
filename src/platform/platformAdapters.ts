import type {ClipboardAdapter} from './clipboard';
import type {AppConfiguration} from './configuration';
import type {ConnectivityAdapter} from './connectivity';
import type {CrashReporterAdapter} from './crashReporter';
import type {CryptoAdapter} from './crypto';
import type {FilesAdapter} from './files';
import type {LocationAdapter} from './location';
import type {MapAdapter} from './map';
import type {SecureStorageAdapter} from './secureStorage';
import type {SplashScreenAdapter} from './splashScreen';
import type {SqlAdapter} from './sql';

/** Everything that the app needs from the device. The entry point supplies it. */
export interface PlatformAdapters {
  clipboard: ClipboardAdapter;
  configuration: AppConfiguration;
  connectivity: ConnectivityAdapter;
  crashReporter: CrashReporterAdapter;
  crypto: CryptoAdapter;
  files: FilesAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  secureStorage: SecureStorageAdapter;
  splashScreen: SplashScreenAdapter;
  sql: SqlAdapter;
}
