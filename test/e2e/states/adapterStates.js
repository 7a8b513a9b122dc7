import { defineStates } from '../support/defineStates';

const openAdapterTab = ({ pressControl }) => pressControl('Adapter', 'tab');

async function openSettings(preview) {
  await openAdapterTab(preview);
  await preview.waitForText('Power limit');
}

async function editSettings(preview) {
  await openSettings(preview);
  await preview.pressControl('Raise the power limit');
  await preview.pressControl('Raise the power limit');
  await preview.pressControl('Status light', 'switch');
}

function saveAfterControl(...control) {
  return async ({ callControl, pressControl }) => {
    await callControl(...control);
    await pressControl('Save to adapter');
  };
}

function reconnectWithFault(faultName) {
  return async ({ advanceClock, callControl, waitForText }) => {
    await callControl('setFault', faultName, 'readSettings');
    await callControl('dropConnection');
    await waitForText('Connect to change settings');
    await advanceClock(3500);
  };
}

const readStates = defineStates(
  { scenario: 'customSettings', open: openSettings },
  [
    { name: 'adapter-settings', expectedText: '120 kW' },
    {
      name: 'adapter-highest-limit',
      scenario: 'paired',
      expectedText: 'highest limit',
    },
    {
      name: 'adapter-not-connected',
      act: ({ callControl }) => callControl('setInRange', false),
      expectedText: 'Connect to change settings',
    },
    {
      name: 'adapter-pin-required',
      scenario: 'pinChangedElsewhere',
      open: openAdapterTab,
      expectedText: 'Enter the PIN again',
    },
    {
      name: 'adapter-loading',
      act: reconnectWithFault('ignoreRequest'),
      expectedText: /^Connected$/,
    },
    {
      name: 'adapter-read-failed',
      act: reconnectWithFault('rejectRequest'),
      expectedText: 'Couldn’t read the settings',
    },
  ],
);

const editStates = defineStates(
  { scenario: 'customSettings', open: editSettings },
  [
    { name: 'adapter-unsaved', expectedText: 'Save to adapter' },
    {
      name: 'adapter-unsaved-not-connected',
      act: ({ callControl }) => callControl('setInRange', false),
      expectedText: 'once the adapter reconnects',
    },
    {
      name: 'adapter-leave-dialog',
      act: ({ pressControl }) => pressControl('Settings', 'tab'),
      expectedText: 'Leave without saving?',
    },
    {
      name: 'adapter-saving',
      act: saveAfterControl('setFault', 'ignoreRequest'),
      expectedText: 'Saving…',
    },
    {
      name: 'adapter-saved',
      act: ({ pressControl }) => pressControl('Save to adapter'),
      expectedText: 'Saved to the adapter',
    },
    {
      name: 'adapter-clamped',
      act: saveAfterControl('setMaxPowerKw', 125),
      expectedText: 'limited to 125 kW',
    },
    {
      name: 'adapter-write-failed',
      act: saveAfterControl('setFault', 'rejectSettingsWrite'),
      expectedText: 'Couldn’t confirm the save',
    },
  ],
);

export const states = [...readStates, ...editStates];
