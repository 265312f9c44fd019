export interface AppConfiguration {
  /** Absolute URL without a trailing slash. It may include a path prefix. */
  apiBaseUrl: string;
  appVersion: string;
}
