import { useEffect, useState } from 'react';

/** Counts down to 0 at `deadlineMs`, a time on the scale of `Date.now()`. */
export function useRemainingSeconds(deadlineMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    // Timers pause while the user is in another app; the clock does not.
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  return Math.max(0, Math.round((deadlineMs - nowMs) / 1000));
}
