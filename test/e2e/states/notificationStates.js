async function openNotifications({ pressControl, waitForText }) {
  await pressControl('Settings', 'tab');
  await pressControl('Notifications');
  await waitForText('Set on your phone');
}

export const states = [
  { name: 'notifications', scenario: 'paired', reach: openNotifications },
  {
    name: 'notifications-denied',
    scenario: 'paired',
    async reach(preview) {
      await preview.callControl('setPermission', 'notifications', 'blocked');
      await preview.callControl('setLiveActivitiesEnabled', false);
      await openNotifications(preview);
    },
  },
  {
    name: 'notifications-android-not-asked',
    scenario: 'paired',
    platform: 'android',
    async reach(preview) {
      await preview.callControl(
        'setPermission',
        'notifications',
        'requestable',
      );
      await openNotifications(preview);
    },
  },
];
