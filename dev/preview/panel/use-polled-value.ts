import {useEffect, useState} from 'react';

const POLL_INTERVAL_MS = 500;

/** `readValue` must keep its reference between renders. */
export function usePolledValue<Value>(
  readValue: () => Value | Promise<Value>,
): Value | undefined {
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    const updateValue = async (): Promise<void> => setValue(await readValue());
    updateValue();
    const intervalId = setInterval(updateValue, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [readValue]);
  return value;
}
