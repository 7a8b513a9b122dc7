/** The adapter's wall clock. A time of null means that the clock is unset. */
export function createAdapterClock({ state, onChange }) {
  return {
    getTime: () =>
      state.clockOffsetMs === null ? null : Date.now() + state.clockOffsetMs,

    setTime(unixTimeMs) {
      state.clockOffsetMs =
        unixTimeMs === null ? null : unixTimeMs - Date.now();
      onChange();
    },
  };
}
