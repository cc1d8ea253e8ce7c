import type { Unsubscribe } from '@/services/device/services';

/** A value with change notifications, in the form that `useSyncExternalStore` takes. */
export interface Observable<Value> {
  get: () => Value;
  set: (value: Value) => void;
  subscribe: (listener: () => void) => Unsubscribe;
}

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set(value) {
      currentValue = value;
      [...listeners].forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
