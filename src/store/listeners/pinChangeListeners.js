export function addPinChangeListeners() {}
