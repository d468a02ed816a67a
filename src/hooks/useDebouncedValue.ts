import { useEffect, useState } from 'react';

import { scheduleCallback } from '@/lib/timers';

const DEBOUNCE_DELAY_MS = 250;

/** Returns `value` once it has stopped changing, so that typing sends one request. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    if (value === debouncedValue) return undefined;
    return scheduleCallback(() => setDebouncedValue(value), DEBOUNCE_DELAY_MS);
  }, [value, debouncedValue]);
  return debouncedValue;
}
