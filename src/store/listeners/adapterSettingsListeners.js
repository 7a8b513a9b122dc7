export function addAdapterSettingsListeners() {}
