import {ExpectedError} from '@/models/expectedError';
import {redactError} from '@/models/redactError';
import type {CrashReporterAdapter} from '@/platform/crashReporter';

/** Sends an unexpected error to the crash reporter, without any user data. */
export function reportError(
  crashReporter: CrashReporterAdapter,
  error: unknown,
): void {
  if (!(error instanceof ExpectedError)) {
    crashReporter.recordError(redactError(error));
  }
}
