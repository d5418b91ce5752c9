import { useEffect, useState } from 'react';

/** `value` once it has stood for `ms`, and `initial` until it first has. */
export function useSettled<Value>(value: Value, ms: number, initial = value): Value {
  const [settled, setSettled] = useState(initial);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), ms);
    return () => clearTimeout(timer);
  }, [value, ms]);
  return settled;
}
