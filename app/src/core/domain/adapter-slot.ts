export interface AdapterSlot<T> {
  /** Throws if start-up has not filled the slot. */
  get(): T;
  set(value: T): void;
}

/** A place for one device adapter, which `bootstrap` fills. */
export function adapterSlot<T>(name: string): AdapterSlot<T> {
  let adapter: T | undefined;
  return {
    get() {
      if (adapter === undefined) {
        throw new Error(`The ${name} adapter is not wired.`);
      }
      return adapter;
    },
    set(value) {
      adapter = value;
    },
  };
}
