import { useRef, useState } from 'react';
import { showToast } from '../components/ui/Toast';
import { UserFacingError } from '../domain/userFacingError';
import { logError } from '../utils/logError';

interface ActionOptions {
  /** With `inline`, the caller renders `errorMessage` and no toast appears. */
  errorDisplay?: 'toast' | 'inline';
}

function getErrorMessage(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  logError('Action failed', error, 'error');
  return 'Something went wrong. Please try again.';
}

/** Wraps an asynchronous user action with a pending state and the display of its failure. */
export function useAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
  { errorDisplay = 'toast' }: ActionOptions = {},
) {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // A second press can arrive before `isPending` has rendered.
  const isRunning = useRef(false);

  /** Resolves to whether `action` succeeded. A call made while it is running is ignored. */
  async function run(...args: Arguments): Promise<boolean> {
    if (isRunning.current) return false;
    isRunning.current = true;
    setIsPending(true);
    setErrorMessage(null);
    try {
      await action(...args);
      return true;
    } catch (error) {
      const message = getErrorMessage(error);
      setErrorMessage(message);
      if (errorDisplay === 'toast') showToast({ message, tone: 'error' });
      return false;
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending, errorMessage, clearError: () => setErrorMessage(null) };
}
