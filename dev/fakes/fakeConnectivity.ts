import type {ConnectivityAdapter} from '@/platform/connectivity';

export class FakeConnectivity implements ConnectivityAdapter {
  private hasNetwork = true;
  private readonly listeners = new Set<() => void>();

  isOnline = (): boolean => this.hasNetwork;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setOnline(isOnline: boolean): void {
    if (isOnline !== this.hasNetwork) {
      this.hasNetwork = isOnline;
      this.listeners.forEach(listener => listener());
    }
  }
}
