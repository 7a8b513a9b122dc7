const LIBRARY_STATUSES = {
  granted: 'granted',
  requestable: 'denied',
  blocked: 'blocked',
};

export function createPhoneControls({ phone }) {
  function updateStatus(tableName, name, status) {
    phone.updateState({
      [tableName]: {
        ...phone.state[tableName],
        [name]: LIBRARY_STATUSES[status],
      },
    });
  }

  return {
    /** @param {'granted' | 'requestable' | 'blocked'} status */
    setPermission: (name, status) => updateStatus('permissions', name, status),

    getPermission: name =>
      Object.keys(LIBRARY_STATUSES).find(
        status => LIBRARY_STATUSES[status] === phone.state.permissions[name],
      ),

    /** Sets the `status` that results from the next system prompt. */
    setPermissionAnswer: (name, status) =>
      updateStatus('permissionAnswers', name, status),

    setOnline: isOnline => phone.updateState({ isOnline }),

    setForeground: isForeground =>
      phone.updateState({ appState: isForeground ? 'active' : 'background' }),

    /** @param percent 1 to 100, or null for an unknown level. */
    setBatteryPercent: percent =>
      phone.updateState({
        batteryLevel: percent === null ? -1 : percent / 100,
      }),

    /** @param location `{lat, lon, accuracyMeters?, ageMs?}`, or null for no fix. */
    setLocation: location => phone.updateState({ location }),

    setDiskFull: isDiskFull => phone.updateState({ isDiskFull }),

    setKeychainLocked: isKeychainLocked =>
      phone.updateState({ isKeychainLocked }),

    openDeepLink: url => phone.events.emit('deepLink', url),
  };
}
