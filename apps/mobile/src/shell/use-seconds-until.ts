import { useEffect, useState } from 'react';

/** Counts down by the clock, as timers stop while the user is away in another app. */
export function useSecondsUntil(deadlineMs: number, readClockMs = Date.now): number {
  const [nowMs, setNowMs] = useState(readClockMs);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(readClockMs()), 1000);
    return () => clearInterval(timer);
  }, [readClockMs]);
  return Math.ceil((deadlineMs - nowMs) / 1000);
}
