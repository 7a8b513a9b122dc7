export function addPairingListeners() {}
