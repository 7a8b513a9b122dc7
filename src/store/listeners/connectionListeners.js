export function addConnectionListeners() {}
