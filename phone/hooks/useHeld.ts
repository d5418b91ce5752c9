import { useState } from 'react';

/** Follows `value`, but stays as it was for as long as `hold` is true. */
export function useHeld<Value>(value: Value, hold: boolean): Value {
  const [held, setHeld] = useState<{ value: Value } | null>(null);
  if (hold && !held) setHeld({ value });
  if (!hold && held) setHeld(null);
  return hold && held ? held.value : value;
}
