const PERMISSIONS = {
  IOS: {
    BLUETOOTH: 'ios.permission.BLUETOOTH',
    LOCATION_WHEN_IN_USE: 'ios.permission.LOCATION_WHEN_IN_USE',
  },
  ANDROID: {
    ACCESS_COARSE_LOCATION: 'android.permission.ACCESS_COARSE_LOCATION',
    ACCESS_FINE_LOCATION: 'android.permission.ACCESS_FINE_LOCATION',
    BLUETOOTH_CONNECT: 'android.permission.BLUETOOTH_CONNECT',
    BLUETOOTH_SCAN: 'android.permission.BLUETOOTH_SCAN',
  },
};

/** react-native-permissions. A prompt is answered from `permissionAnswers`. */
export function createFakePermissions(phone, appProcess) {
  async function checkStatus(name) {
    await appProcess.waitIfTerminated();
    const status = phone.state.permissions[name];
    const isHidden = phone.platform === 'android' && status === 'blocked';
    return isHidden ? 'denied' : status;
  }

  async function requestStatus(name) {
    await appProcess.waitIfTerminated();
    const { permissions, permissionAnswers } = phone.state;
    phone.calls.permissionRequests.push(name);
    if (permissions[name] === 'denied') {
      phone.updateState({
        permissions: { ...permissions, [name]: permissionAnswers[name] },
      });
    }
    return phone.state.permissions[name];
  }

  async function queryMultiple(identifiers, queryStatus) {
    const name = identifiers[0].includes('BLUETOOTH')
      ? 'bluetooth'
      : 'location';
    const status = await queryStatus(name);
    return Object.fromEntries(identifiers.map(key => [key, status]));
  }

  return {
    PERMISSIONS,
    checkMultiple: identifiers => queryMultiple(identifiers, checkStatus),
    requestMultiple: identifiers => queryMultiple(identifiers, requestStatus),
    checkNotifications: async () => ({
      status: await checkStatus('notifications'),
    }),
    requestNotifications: async () => ({
      status: await requestStatus('notifications'),
    }),
    async openSettings() {
      phone.calls.openSettingsCount += 1;
    },
  };
}
