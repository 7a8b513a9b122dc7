/** MessageState props for what prevents a connection, by status or error code. */
export const CONNECTION_MESSAGES = {
  bluetoothOff: {
    icon: 'bluetooth-off',
    title: 'Bluetooth is off',
    message: 'Turn it on, and Voltspan looks for your adapter by itself.',
  },
  bluetoothUnauthorized: {
    icon: 'bluetooth-off',
    tone: 'warning',
    title: 'Bluetooth isn’t allowed',
    message:
      'Voltspan can’t reach your adapter without it. Allow it in your phone’s settings.',
  },
  unsupportedAdapter: {
    icon: 'shield-alert-outline',
    tone: 'error',
    title: 'Unsupported adapter',
    message:
      'It couldn’t prove that it’s a genuine Voltspan adapter, so it can’t be connected. Your PIN wasn’t sent.',
  },
  pinRequired: {
    icon: 'shield-key-outline',
    title: 'Enter the PIN again',
    message:
      'The adapter’s PIN was changed, perhaps on another phone. Your history is still here.',
  },
};
