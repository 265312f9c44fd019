/** Replaces the global WebSocket under Jest. It opens no connection. */
export class FakeWebSocket extends EventTarget {
  /** Every socket created since the last `createTestContext`. */
  static instances: FakeWebSocket[] = [];

  readonly url: string;
  isClosed = false;
  onopen?: (event: Event) => void;
  onmessage?: (event: Event) => void;
  onerror?: (event: Event) => void;
  onclose?: (event: Event) => void;

  constructor(url: string) {
    super();
    this.url = url;
    FakeWebSocket.instances.push(this);
  }

  /** Delivers an event as if the server had caused it. */
  emitEvent(type: 'open' | 'message' | 'error' | 'close', data?: string): void {
    const event = Object.assign(new Event(type), {data});
    this[`on${type}`]?.(event);
    this.dispatchEvent(event);
  }

  close(): void {
    this.isClosed = true;
  }
}

export function installFakeWebSocket(): FakeWebSocket[] {
  Object.assign(globalThis, {WebSocket: FakeWebSocket});
  FakeWebSocket.instances = [];
  return FakeWebSocket.instances;
}
