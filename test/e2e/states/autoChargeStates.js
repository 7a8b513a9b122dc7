import {
  answerSignInPage,
  openAutoCharge,
  openPicker,
  plugInWithoutChargerId,
} from '../support/autoChargeSteps';
import { defineStates } from '../support/defineStates';

function selectBehavior(behaviorName) {
  return ['updateTestNetwork', { behaviorName }];
}

const networkStates = defineStates(
  { scenario: 'signedIn', open: openAutoCharge },
  [
    {
      name: 'auto-charge-signed-out',
      scenario: 'paired',
      expectedText: 'Sign in to use Auto Charge',
    },
    {
      name: 'auto-charge-offline',
      scenario: 'autoChargeOffline',
      expectedText: 'You’re offline',
    },
    {
      name: 'auto-charge-load-failed',
      scenario: 'autoChargeOffline',
      control: ['setBackendFault', '*', { status: 500 }],
      act: ({ callControl }) => callControl('setOnline', true),
      expectedText: 'Couldn’t load the networks',
    },
    {
      name: 'auto-charge-no-networks',
      scenario: 'autoChargeNoNetworks',
      expectedText: 'No networks yet',
    },
    { name: 'auto-charge-list', expectedText: 'Not linked' },
    {
      name: 'auto-charge-linking',
      async act({ pressControl }) {
        await pressControl('Link Test Network');
        await pressControl('Close');
      },
      expectedText: 'Finish in your browser',
    },
    {
      name: 'auto-charge-link-failed',
      act: preview => answerSignInPage(preview, 'Don’t allow'),
      expectedText: 'Couldn’t link Test Network',
    },
    {
      name: 'auto-charge-linked',
      act: preview => answerSignInPage(preview, 'Sign in and allow'),
      expectedText: 'Auto Charge is on',
    },
    {
      name: 'auto-charge-needs-relinking',
      scenario: 'autoChargeLinkExpired',
      expectedText: 'Link expired',
    },
    {
      name: 'auto-charge-needs-adapter',
      scenario: 'autoChargeAdapterNotLinked',
      expectedText: 'One more step',
    },
    {
      name: 'auto-charge-unlink-dialog',
      scenario: 'autoCharge',
      act: ({ pressControl }) => pressControl('Unlink Test Network'),
      expectedText: 'Unlink Test Network?',
    },
  ],
);

const startStates = defineStates(
  {
    scenario: 'autoCharge',
    open: ({ callControl }) => callControl('plugInAtOutlet'),
  },
  [
    {
      name: 'auto-charge-needs-choice',
      open: plugInWithoutChargerId,
      expectedText: 'Which outlet is yours?',
    },
    {
      name: 'auto-charge-picker',
      open: openPicker,
      act: ({ pressControl }) => pressControl('Outlet A2', 'radio'),
      expectedText: 'Start outlet A2',
    },
    {
      name: 'auto-charge-needs-location',
      control: ['setPermission', 'location', 'requestable'],
      open: openPicker,
      expectedText: 'Where are you charging?',
    },
    {
      name: 'auto-charge-starting',
      control: selectBehavior('noResult'),
      expectedText: 'Waiting for the charger to answer',
    },
    {
      name: 'auto-charge-refused',
      control: selectBehavior('occupied'),
      expectedText: 'That outlet is in use',
    },
    {
      name: 'auto-charge-timed-out',
      control: selectBehavior('noResponse'),
      act: ({ advanceClock }) => advanceClock(20_000),
      expectedText: 'No answer in time',
    },
    {
      name: 'auto-charge-started',
      act: ({ advanceClock }) => advanceClock(40_000),
      expectedText: 'Started by Auto Charge.',
    },
  ],
);

export const states = [...networkStates, ...startStates];
