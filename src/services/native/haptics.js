const FEEDBACK_TYPES = {
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
};

export function createHaptics(HapticFeedback) {
  return {
    /** @param {'success' | 'warning' | 'error'} kind */
    playFeedback: kind => HapticFeedback.trigger(FEEDBACK_TYPES[kind]),
  };
}
