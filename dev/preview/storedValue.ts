/** A JSON value in localStorage, shared by the app's page and the panel's page. */
export class StoredValue<Value> {
  private readonly key: string;
  private readonly defaultValue: Value;
  private readonly listeners = new Set<() => void>();
  private value: Value;

  constructor(key: string, defaultValue: Value) {
    this.key = key;
    this.defaultValue = defaultValue;
    this.value = this.readStorage();
    window.addEventListener('storage', event => {
      if (event.key === key) {
        this.refresh();
      }
    });
  }

  get = (): Value => this.value;

  set(value: Value): void {
    localStorage.setItem(this.key, JSON.stringify(value));
    this.refresh();
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private readStorage(): Value {
    const json = localStorage.getItem(this.key);
    return json === null ? this.defaultValue : JSON.parse(json);
  }

  private refresh(): void {
    this.value = this.readStorage();
    this.listeners.forEach(listener => listener());
  }
}
