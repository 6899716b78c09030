import { useEffect, useState } from 'react';

/**
 * Returns the latest result of the memoized `load`, for optional content. It is undefined before
 * the first result and after a rejection.
 */
export function useAsyncValue<Value>(load: () => Promise<Value>): Value | undefined {
  const [value, setValue] = useState<Value>();

  useEffect(() => {
    let isActive = true;
    function storeValue(loadedValue?: Value) {
      if (isActive) {
        setValue(loadedValue);
      }
    }
    load().then(storeValue, () => storeValue(undefined));
    return () => {
      isActive = false;
    };
  }, [load]);

  return value;
}
