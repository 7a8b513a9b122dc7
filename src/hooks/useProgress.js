import { createEasedAnimation, useAnimatedTarget } from './useAnimatedTarget';

/**
 * Returns the eased percentage and the accessibility props of an indicator.
 *
 * @param progress A fraction from 0 to 1.
 */
export function useProgress(progress, label) {
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return {
    percent,
    animatedPercent: useAnimatedTarget(percent, createEasedAnimation),
    accessibilityProps: {
      accessible: true,
      role: 'progressbar',
      'aria-label': label,
      'aria-valuemin': 0,
      'aria-valuemax': 100,
      'aria-valuenow': percent,
    },
  };
}
