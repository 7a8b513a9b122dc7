export function addSessionListeners() {}
