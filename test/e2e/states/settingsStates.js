import { openSettingsTab } from '../support/settingsSteps';

async function openUnpairDialog(preview) {
  await openSettingsTab(preview);
  await preview.pressControl('Unpair adapter');
  await preview.waitForText('Your sessions stay on this phone');
}

export const states = [
  {
    name: 'settings-unpaired',
    scenario: 'firstLaunch',
    async reach({ pressControl, waitForText }) {
      await pressControl('Settings');
      await waitForText('No adapter is paired');
    },
  },
  { name: 'settings-paired', scenario: 'paired', reach: openSettingsTab },
  {
    name: 'settings-unpair-dialog',
    scenario: 'paired',
    reach: openUnpairDialog,
  },
  {
    name: 'settings-unpair-while-charging',
    scenario: 'charging',
    reach: openUnpairDialog,
  },
  {
    name: 'settings-about',
    scenario: 'firstLaunch',
    async reach({ pressControl, waitForText }) {
      await pressControl('Settings');
      await pressControl('About');
      await waitForText('No ads, no tracking');
    },
  },
];
