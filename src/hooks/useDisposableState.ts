import { useCallback, useEffect, useRef, useState } from 'react';

interface DisposableValue {
  dispose: () => void;
}

/**
 * State that owns its values. A value is disposed only after a later one has been committed, or on
 * unmount, so nothing that is on screen is ever disposed.
 */
export const useDisposableState = <T extends DisposableValue>(): [
  value: T | null,
  replaceValue: (nextValue: T) => void,
] => {
  const [value, setValue] = useState<T | null>(null);
  // Oldest first. It includes values that React skipped by batching.
  const ownedValuesRef = useRef<T[]>([]);

  useEffect(() => {
    if (!value) return;
    const ownedValues = ownedValuesRef.current;
    const replacedValues = ownedValues.splice(0, ownedValues.indexOf(value));
    for (const replacedValue of replacedValues) replacedValue.dispose();
  }, [value]);

  useEffect(() => {
    const ownedValues = ownedValuesRef.current;
    return () => {
      for (const ownedValue of ownedValues.splice(0)) ownedValue.dispose();
    };
  }, []);

  const replaceValue = useCallback((nextValue: T) => {
    ownedValuesRef.current.push(nextValue);
    setValue(nextValue);
  }, []);

  return [value, replaceValue];
};
