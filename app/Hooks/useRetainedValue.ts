import { useState } from 'react';

/** Returns the last `value` that was defined. */
export function useRetainedValue<Value extends object>(
  value: Value | undefined,
): Value | undefined {
  const [retainedValue, setRetainedValue] = useState(value);
  if (value && value !== retainedValue) setRetainedValue(value);
  return retainedValue;
}
