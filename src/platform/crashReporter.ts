export interface CrashReporterAdapter {
  /** Uploads `error` unchanged, so callers pass it through `redactError` first. */
  recordError(error: Error): void;
}
