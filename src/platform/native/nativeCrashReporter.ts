import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';
import {noop} from 'es-toolkit';

import {redactError} from '@/models/redactError';
import type {CrashReporterAdapter} from '@/platform/crashReporter';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, reason: unknown) => void;
  }): void;
};

const DISABLED_CRASH_REPORTER: CrashReporterAdapter = {recordError: noop};

/**
 * Wraps the handler that `getCrashlytics` installs. That handler uploads
 * `error.message`, then passes the error to React Native, which copies the
 * message into a native exception that is uploaded too.
 */
function redactUncaughtErrors(): void {
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    handleError(redactError(error), isFatal),
  );
}

/** Also starts reporting uncaught errors and unhandled rejections, redacted. */
export function createNativeCrashReporter(): CrashReporterAdapter {
  // A build without the Firebase configuration files has no Firebase app.
  const crashlytics = getApps().length > 0 ? getCrashlytics() : null;
  if (!crashlytics?.isCrashlyticsCollectionEnabled) {
    return DISABLED_CRASH_REPORTER;
  }

  redactUncaughtErrors();
  // Crashlytics tracks only the `promise` polyfill, which Hermes does not use.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, reason) =>
      recordError(crashlytics, redactError(reason)),
  });

  return {recordError: error => recordError(crashlytics, error)};
}
