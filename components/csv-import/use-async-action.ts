import {useRef, useState} from 'react';

export interface AsyncAction {
  /** Does nothing while the action is running. Never rejects. */
  runAction: () => Promise<void>;
  isRunning: boolean;
  errorMessage: string | null;
}

/** `handleError` returns the message to show for a rejection of `action`. */
export function useAsyncAction(
  action: () => Promise<void>,
  handleError: (error: unknown) => string,
): AsyncAction {
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // A ref, because a second tap can arrive before the next render.
  const isRunningRef = useRef(false);

  async function runAction(): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await action();
    } catch (error) {
      setErrorMessage(handleError(error));
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return {runAction, isRunning, errorMessage};
}
