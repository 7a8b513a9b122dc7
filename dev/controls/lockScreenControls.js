export function createLockScreenControls() {
  return {};
}
