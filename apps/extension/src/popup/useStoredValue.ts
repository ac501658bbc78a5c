import { useEffect, useState } from 'react';
import type { StoredValue } from '../shared/storage';

/** Returns `undefined` until the first read has finished. */
export function useStoredValue<Value>(
  storedValue: StoredValue<Value>,
): Value | undefined {
  const [value, setValue] = useState<Value>();

  useEffect(() => {
    let hasChanged = false;
    const unsubscribe = storedValue.subscribe(changedValue => {
      hasChanged = true;
      setValue(changedValue);
    });
    // Chrome can deliver a change event ahead of the result of an earlier read.
    void storedValue.read().then(initialValue => {
      if (!hasChanged) setValue(initialValue);
    });
    return unsubscribe;
  }, [storedValue]);

  return value;
}
