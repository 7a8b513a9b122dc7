import { useEffect, useState } from 'react';

/** Returns Unix time in milliseconds, and renders again every `intervalMs`. */
export function useCurrentTime(intervalMs = 60_000) {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const intervalId = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(intervalId);
  }, [intervalMs]);

  return nowMs;
}
