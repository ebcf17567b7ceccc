import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { useDatabase } from '../context/database.js';

/** Returns `[value, setValue]` for a value of the user that is stored on this phone only. */
export function useLocalValue(name) {
  const { localValues } = useDatabase();
  const value = useSelector((state) => state.localValues[name] ?? undefined);
  const setValue = useCallback(
    (nextValue) => localValues.setValue(name, nextValue),
    [localValues, name],
  );
  return [value, setValue];
}
