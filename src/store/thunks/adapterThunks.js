export function restoreAdapter() {
  return async () => {};
}
