import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { isRefusal } from '../utils/api';
import { errorMessage } from '../utils/messages';
import { showError } from '../utils/toast';

/**
 * Runs something that can fail, once at a time, so that a double tap does nothing twice.
 * A failure is never silent: it leads to Sign in, or to a toast with a retry where one can help.
 */
export function useAction(action) {
  const [isBusy, setBusy] = useState(false);
  const isRunning = useRef(false);
  const latest = useRef(null);

  async function run(...values) {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    try {
      await action(...values);
    } catch (error) {
      explain(error, () => latest.current(...values));
    }
    isRunning.current = false;
    setBusy(false);
  }

  // A retry acts on what the screen holds by then, and as whoever is signed in by then.
  useEffect(() => {
    latest.current = run;
  });

  return [run, isBusy];
}

function explain(error, retry) {
  if (error.code === 'unauthorized') router.navigate('/screens/sign-in');
  else showError(errorMessage(error.code), isRefusal(error) ? undefined : retry);
}
