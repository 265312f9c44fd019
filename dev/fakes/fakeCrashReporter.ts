import type {CrashReporterAdapter} from '@/platform/crashReporter';

export class FakeCrashReporter implements CrashReporterAdapter {
  readonly errors: Error[] = [];

  recordError(error: Error): void {
    this.errors.push(error);
  }
}
