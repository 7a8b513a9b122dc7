import { formatAge } from '../utils/formatTime';
import { useCurrentTime } from './useCurrentTime';

// Well under a second, because the interval is not aligned with `unixTimeMs`.
const REFRESH_INTERVAL_MS = 250;

/** "14 s ago", kept current. Null when `unixTimeMs` is null. */
export function useAgeText(unixTimeMs) {
  const nowMs = useCurrentTime(REFRESH_INTERVAL_MS);
  return unixTimeMs === null ? null : formatAge(nowMs - unixTimeMs);
}
