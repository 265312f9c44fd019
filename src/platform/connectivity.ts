export interface ConnectivityAdapter {
  /** False only when the device has no network; requests can fail while it is true. */
  isOnline: () => boolean;
  /** Calls `listener` after each change and returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}
