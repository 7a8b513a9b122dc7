import dayjs from 'dayjs';
import { MISSING_VALUE } from './formatReadings';
import { capitalizeText } from './formatText';

export const UNKNOWN_DATE = 'Date unknown';

function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}

/** "13 min", "1 h 5 min" or "2 h". */
export function formatMinutes(totalMinutes) {
  const roundedMinutes = Math.round(totalMinutes);
  const hours = Math.floor(roundedMinutes / 60);
  const minutes = roundedMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** @param {?{minutes: number, isApproximate: boolean}} remainingTime */
export function formatRemainingTime(remainingTime) {
  if (remainingTime === null) {
    return MISSING_VALUE;
  }
  const text = formatMinutes(remainingTime.minutes);
  return remainingTime.isApproximate ? `about ${text}` : text;
}

/** "45 s" under a minute, otherwise as `formatMinutes`. */
export function formatDuration(durationMs) {
  const seconds = Math.max(0, Math.floor(durationMs / 1000));
  return seconds < 60 ? `${seconds} s` : formatMinutes(seconds / 60);
}

/** "14 s ago". */
export function formatAge(ageMs) {
  return `${formatDuration(ageMs)} ago`;
}

/** A running timer: "0:07", "18:05" or "1:02:09". */
export function formatTimer(durationMs) {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours === 0
    ? `${minutes}:${seconds}`
    : `${hours}:${padTwoDigits(minutes)}:${seconds}`;
}

/**
 * For use inside a sentence: "today, 18:10", "yesterday, 18:10",
 * "7 Jan, 18:10" or "7 Jan 2025, 18:10", in the phone's time zone.
 */
export function formatInlineDateTime(unixTimeMs, nowMs) {
  const date = dayjs(unixTimeMs);
  const now = dayjs(nowMs);
  if (date.isSame(now, 'day')) {
    return date.format('[today], HH:mm');
  }
  if (date.isSame(now.subtract(1, 'day'), 'day')) {
    return date.format('[yesterday], HH:mm');
  }
  return date.format(
    date.isSame(now, 'year') ? 'D MMM, HH:mm' : 'D MMM YYYY, HH:mm',
  );
}

/** As `formatInlineDateTime`, capitalized. `unixTimeMs` may be null. */
export function formatDateTime(unixTimeMs, nowMs) {
  if (unixTimeMs === null) {
    return UNKNOWN_DATE;
  }
  const text = formatInlineDateTime(unixTimeMs, nowMs);
  return capitalizeText(text);
}
