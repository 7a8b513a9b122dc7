// iOS is 'inactive' under a system dialog, where the app is still visible.
const FOREGROUND_STATES = ['active', 'inactive'];

export function createAppState(AppState) {
  return {
    isForeground: () => FOREGROUND_STATES.includes(AppState.currentState),

    /**
     * Calls `listener(isForeground)` when the app becomes active or enters the
     * background. It repeats `true` after a system dialog closes.
     */
    onChange(listener) {
      const subscription = AppState.addEventListener('change', state => {
        if (state !== 'inactive') {
          listener(state === 'active');
        }
      });
      return () => subscription.remove();
    },
  };
}
