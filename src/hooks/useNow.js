import { useEffect, useState } from 'react';

import { useServices } from '../services/ServicesContext';

/** The current time in milliseconds, updated each `intervalMs` and on return from the background. */
export function useNow(intervalMs = 30_000) {
  const { appState } = useServices();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const updateNow = () => setNow(Date.now());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = appState.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appState, intervalMs]);
  return now;
}
