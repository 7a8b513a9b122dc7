import { defineStates } from '../support/defineStates';

async function openChangePin({ pressControl, waitForText }) {
  await pressControl('Adapter', 'tab');
  await waitForText('Power limit');
  await pressControl('Change PIN');
}

function submitPins({ oldPin, newPin = '246810', confirmation = newPin } = {}) {
  return async ({ callControl, page, pressControl }) => {
    const { pin } = await callControl('getAdapterState');
    await page.getByLabel('Current PIN').fill(oldPin ?? pin);
    await page.getByLabel('New PIN', { exact: true }).fill(newPin);
    await page.getByLabel('Confirm new PIN').fill(confirmation);
    await pressControl('Save new PIN');
  };
}

async function submitWithoutResponse(preview) {
  await submitPins()(preview);
  await preview.advanceClock(1000);
  await preview.callControl('setInRange', false);
}

export const states = defineStates(
  { scenario: 'paired', open: openChangePin },
  [
    { name: 'change-pin-empty', expectedText: 'Current PIN' },
    {
      name: 'change-pin-invalid',
      act: submitPins({ newPin: '2468', confirmation: '' }),
      expectedText: 'Enter the new PIN again.',
    },
    {
      name: 'change-pin-mismatch',
      act: submitPins({ confirmation: '246811' }),
      expectedText: 'don’t match',
    },
    {
      name: 'change-pin-wrong',
      act: submitPins({ oldPin: '000000' }),
      expectedText: '4 tries left',
    },
    {
      name: 'change-pin-locked',
      control: ['setPinFailureCount', 5],
      expectedText: 'PIN entry is locked',
    },
    {
      name: 'change-pin-not-connected',
      act: ({ callControl }) => callControl('setInRange', false),
      expectedText: 'nearby to change its PIN',
    },
    {
      name: 'change-pin-unconfirmed',
      control: ['setFault', 'loseResponse', 'changePin'],
      act: submitWithoutResponse,
      expectedText: 'Not confirmed yet',
    },
    {
      name: 'change-pin-not-changed',
      control: ['setFault', 'ignoreRequest', 'changePin'],
      async act(preview) {
        await submitPins()(preview);
        await preview.advanceClock(6000);
      },
      expectedText: 'PIN not changed',
    },
    { name: 'change-pin-done', act: submitPins(), expectedText: 'PIN changed' },
  ],
);
