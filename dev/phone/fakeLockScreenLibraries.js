export function createFakeLockScreenLibraries() {
  return {};
}
