import { createPresses, defineStates } from '../support/defineStates';
import { openSettingsTab } from '../support/settingsSteps';

export const states = defineStates(
  { scenario: 'signedIn', open: openSettingsTab },
  [
    { name: 'account-signed-in', expectedText: 'Linked adapter' },
    {
      name: 'account-expired',
      scenario: 'signInExpired',
      expectedText: 'Your sign-in has expired',
    },
    {
      name: 'account-link-dialog',
      scenario: 'signedInNotLinked',
      act: createPresses('Link adapter'),
      expectedText: 'Link this adapter?',
    },
    {
      name: 'account-link-failed',
      scenario: 'signedInNotLinked',
      control: ['setFault', 'rejectRequest', 'signLinkChallenge'],
      act: createPresses('Link adapter', 'Link to my account'),
      expectedText: 'Couldn’t link the adapter',
    },
    {
      name: 'account-unlink-dialog',
      act: createPresses(/^Linked adapter/),
      expectedText: 'Unlink this adapter?',
    },
    {
      name: 'account-sign-out-dialog',
      act: createPresses('Sign out'),
      expectedText: 'Sign out on this phone?',
    },
    {
      name: 'account-delete-dialog',
      act: createPresses('Delete account'),
      expectedText: 'Delete your account?',
    },
    {
      name: 'account-deleted',
      act: createPresses('Delete account', 'Delete for good'),
      expectedText: 'Your account was deleted',
    },
    {
      name: 'account-delete-failed',
      control: ['setBackendFault', 'deleteAccount', { status: 500 }],
      act: createPresses('Delete account', 'Delete for good'),
      expectedText: 'Couldn’t confirm the deletion',
    },
  ],
);
