import { useState } from 'react';
import { describeError } from './api';

/** Runs a request from an event handler, and keeps the message of its failure. */
export function useAction() {
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isPending, setIsPending] = useState(false);

  function runAction(action: () => Promise<void>): void {
    setErrorMessage(undefined);
    setIsPending(true);
    action()
      .catch((error: unknown) => setErrorMessage(describeError(error)))
      .finally(() => setIsPending(false));
  }

  return { runAction, isPending, errorMessage };
}
