import { useLayoutEffect, useState } from 'preact/hooks';
import type { StoredValue } from '../shared/storage';

/** Calls `listener` with the current value and each later one. Returns the function that ends this. */
export function watchStoredValue<Value>(
  storedValue: StoredValue<Value>,
  listener: (value: Value) => void,
): () => void {
  let hasChanged = false;
  const unsubscribe = storedValue.subscribe(changedValue => {
    hasChanged = true;
    listener(changedValue);
  });
  // Chrome can deliver a change event ahead of the result of an earlier read.
  void storedValue.read().then(initialValue => {
    if (!hasChanged) listener(initialValue);
  });
  return unsubscribe;
}

/** Returns `undefined` until the first read has finished. */
export function useStoredValue<Value>(
  storedValue: StoredValue<Value>,
): Value | undefined {
  const [value, setValue] = useState<Value>();
  // `useEffect` would start the read only after a paint.
  useLayoutEffect(() => watchStoredValue(storedValue, setValue), [storedValue]);
  return value;
}
