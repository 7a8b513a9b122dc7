import { expect } from '@playwright/test';
import { defineStates } from '../support/defineStates';
import { openFirmware } from '../support/firmwareSteps';

const SLOW_LINK = { intervalMs: 30, packetsPerEvent: 2 };

/** Returns a step that presses Install, then lets `durationMs` pass. */
function createInstall(durationMs = 0) {
  return async ({ pressControl, advanceClock }) => {
    await pressControl('Install');
    await advanceClock(durationMs);
  };
}

async function installWithoutReconnection({ callControl, page }) {
  // The button is enabled once the first connection exists.
  const button = page.getByRole('button', { name: 'Install', exact: true });
  await expect(button).toBeEnabled();
  await callControl('setFault', 'connectionFailure');
  await button.click();
}

const checkStates = defineStates(
  { scenario: 'firmwareUpToDate', open: openFirmware },
  [
    {
      name: 'firmware-signed-out',
      scenario: 'paired',
      expectedText: 'Sign in to get updates',
    },
    {
      name: 'firmware-sign-in-expired',
      scenario: 'signInExpired',
      expectedText: 'Your sign-in has expired',
    },
    {
      name: 'firmware-not-linked',
      scenario: 'signedInNotLinked',
      expectedText: 'Link your adapter',
    },
    {
      name: 'firmware-offline',
      control: ['setOnline', false],
      expectedText: 'You’re offline',
    },
    {
      name: 'firmware-checking',
      control: ['setBackendFault', '*', { isHanging: true }],
      expectedText: 'Checking for updates',
    },
    {
      name: 'firmware-check-failed',
      control: ['setBackendFault', '*', { status: 500 }],
      expectedText: 'Couldn’t check for updates',
    },
    { name: 'firmware-up-to-date', expectedText: 'You’re up to date' },
  ],
);

const availableStates = defineStates(
  { scenario: 'signedIn', open: openFirmware },
  [
    {
      name: 'firmware-row',
      open: ({ pressControl }) => pressControl('Adapter', 'tab'),
      expectedText: '1.5.0 available',
    },
    { name: 'firmware-available', expectedText: 'Version 1.5.0 is available' },
    {
      name: 'firmware-downloaded',
      act: ({ pressControl }) => pressControl(/^Download for later/),
      expectedText: 'Saved on this phone',
    },
    {
      name: 'firmware-blocked-charging',
      control: ['plugIn'],
      expectedText: 'Can’t update while charging',
    },
    {
      name: 'firmware-blocked-battery',
      control: ['setBatteryPercent', 15],
      expectedText: 'battery is too low',
    },
    {
      name: 'firmware-blocked-not-connected',
      control: ['setInRange', false],
      expectedText: 'Connect the adapter to update',
    },
  ],
);

const updateStates = defineStates(
  { scenario: 'smallFirmwareUpdate', open: openFirmware, act: createInstall() },
  [
    {
      name: 'firmware-step-download',
      control: ['setBackendFault', 'downloadFirmware', { delayMs: 60_000 }],
      act: createInstall(30_000),
      expectedText: 'Downloading…',
    },
    {
      name: 'firmware-step-verify',
      scenario: 'slowFirmwareChecksum',
      expectedText: 'Verifying the checksum',
    },
    {
      name: 'firmware-step-transfer',
      scenario: 'signedIn',
      control: ['setLinkModel', SLOW_LINK],
      act: createInstall(10_000),
      expectedText: /about \d+ s left/,
    },
    {
      name: 'firmware-reconnecting',
      control: ['setFault', 'failTransfer'],
      act: installWithoutReconnection,
      expectedText: 'Reconnecting…',
    },
    {
      name: 'firmware-step-reboot',
      act: installWithoutReconnection,
      expectedText: 'Restarting the adapter',
    },
    {
      name: 'firmware-step-confirm',
      control: ['setFault', 'ignoreRequest', { method: 'confirmFirmware' }],
      act: createInstall(5000),
      expectedText: 'Confirming the version',
    },
    {
      name: 'firmware-checksum-mismatch',
      control: ['setDownloadCorrupt', true],
      expectedText: 'The download was damaged',
    },
    {
      name: 'firmware-transfer-failed',
      control: ['setFault', 'failTransfer'],
      act: createInstall(6000),
      expectedText: 'The transfer didn’t finish',
    },
    {
      name: 'firmware-unconfirmed',
      control: ['setFault', 'rejectRequest', { method: 'confirmFirmware' }],
      act: createInstall(5000),
      expectedText: 'Not confirmed yet',
    },
    {
      name: 'firmware-reverted',
      control: ['setFault', 'revertFirmware'],
      act: createInstall(5000),
      expectedText: 'Version 1.5.0 didn’t start',
    },
    {
      name: 'firmware-done',
      act: createInstall(5000),
      expectedText: 'Updated to 1.5.0',
    },
  ],
);

export const states = [...checkStates, ...availableStates, ...updateStates];
