import { useState } from 'react';

/** Follows a value, except that while it is frozen it stays as it was just before. */
export function useFrozenValue<Value>(value: Value, isFrozen: boolean): Value {
  const [kept, setKept] = useState(value);
  if (!isFrozen && kept !== value) setKept(value);
  return isFrozen ? kept : value;
}
