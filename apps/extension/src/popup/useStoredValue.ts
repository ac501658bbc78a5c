import { useEffect, useState } from 'react';
import type { StoredValue } from '../shared/storage';

/** Returns `undefined` until the first read has finished. */
export function useStoredValue<Value>(
  storedValue: StoredValue<Value>,
): Value | undefined {
  const [value, setValue] = useState<Value>();

  useEffect(() => {
    const unsubscribe = storedValue.subscribe(setValue);
    void storedValue.read().then(setValue);
    return unsubscribe;
  }, [storedValue]);

  return value;
}
