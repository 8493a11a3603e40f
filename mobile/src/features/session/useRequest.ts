import { useState } from 'react';
import { describeRequestError } from './describeRequestError';

interface RequestState {
  isRunning: boolean;
  /** Text for users about the last failure. */
  errorMessage: string | null;
  runRequest(request: () => Promise<unknown>): Promise<void>;
}

/** Tracks an operation that needs the server. It works before an account and its store exist. */
export function useRequest(): RequestState {
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runRequest(request: () => Promise<unknown>): Promise<void> {
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await request();
    } catch (error) {
      setErrorMessage(describeRequestError(error));
    }
    setIsRunning(false);
  }

  return { isRunning, errorMessage, runRequest };
}
