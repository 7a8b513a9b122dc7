export function createLockScreenRepository() {
  return {};
}
