import { useCallback, useState, useSyncExternalStore } from 'react';

import { useAccount } from '@/contexts/AccountContext';

type SetLocalValue<Value> = (value: Value | ((current: Value) => Value)) => Promise<void>;

/**
 * A JSON value that belongs to the signed-in user and stays on this device.
 *
 * As with `useState`, only the first `defaultValue` counts. The setter rejects on a storage error.
 */
export function useLocalValue<Value>(key: string, defaultValue: Value): [Value, SetLocalValue<Value>] {
  const { localValues } = useAccount();
  const [initialValue] = useState(defaultValue);
  const storedValue = useSyncExternalStore(localValues.subscribe, () => localValues.get<Value>(key));

  const setValue = useCallback<SetLocalValue<Value>>(
    (value) =>
      localValues.update<Value>(key, (current = initialValue) =>
        value instanceof Function ? value(current) : value,
      ),
    [localValues, key, initialValue],
  );
  return [storedValue === undefined ? initialValue : storedValue, setValue];
}
