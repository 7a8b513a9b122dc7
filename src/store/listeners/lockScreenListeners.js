export function addLockScreenListeners() {}
