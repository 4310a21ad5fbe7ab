export interface KeyValueStore {
  get(key: string): string | undefined;
  /** Throws when the value could not be written. */
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
}
