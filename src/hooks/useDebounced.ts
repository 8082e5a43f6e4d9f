import { useEffect, useState } from 'react';

/** The value once it has rested, so that typing doesn't send a request per letter. */
export function useDebounced<Value>(value: Value, delayMs: number = 200): Value {
  const [rested, setRested] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setRested(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return rested;
}
