import { screen } from '@testing-library/react-native';
import {
  signedIn,
  signedInNotLinked,
  signInExpired,
} from '../../../dev/scenarios/accountScenarios';
import { DRIVER_EMAIL } from '../../../dev/scenarios/accountSetup';
import { pressControl, renderApp } from '../../support/renderApp';
import { openSettingsRow } from '../../support/settingsSteps';

async function openDialog(rowName, scenario = signedIn) {
  const app = await renderApp({ scenario });
  await openSettingsRow(rowName);
  return app;
}

test('signs out while offline', async () => {
  const { controls } = await openDialog('Sign out');
  controls.setOnline(false);

  await pressControl('Sign out');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('an expired sign-in opens Sign in with its email', async () => {
  await openDialog(/^Your sign-in has expired/, signInExpired);

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(DRIVER_EMAIL);
});

test('an expired sign-in can be dismissed', async () => {
  await openDialog('Stay signed out', signInExpired);

  await pressControl('Sign out');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('links the connected adapter', async () => {
  await openDialog('Link adapter', signedInNotLinked);

  await pressControl('Link to my account');

  expect(screen.getByLabelText('Linked adapter VS26-004F2A')).toBeVisible();
});

test('shows the failure when the adapter is out of range for linking', async () => {
  const { controls } = await openDialog('Link adapter', signedInNotLinked);
  controls.setInRange(false);

  await pressControl('Link to my account');

  expect(screen.getByText(/The adapter didn’t answer/)).toBeVisible();
});

test('shows the failure when the server rejects the certificate', async () => {
  const { controls } = await openDialog('Link adapter', signedInNotLinked);
  controls.setBackendFault('linkAdapter', {
    status: 400,
    code: 'invalidCertificate',
  });

  await pressControl('Link to my account');

  expect(screen.getByText(/couldn’t verify/)).toBeVisible();
});

test('unlinks the adapter and keeps it paired', async () => {
  const { controls } = await openDialog(/^Linked adapter/);

  await pressControl('Unlink');

  expect(controls.getBackendState().adapterLinks).toEqual([]);
  expect(screen.getByText('Link adapter')).toBeVisible();
  expect(screen.getByText('Connected')).toBeVisible();
});

test('deletes the account after confirmation', async () => {
  const { controls } = await openDialog('Delete account');

  await pressControl('Delete for good');

  expect(screen.getByText('Your account was deleted')).toBeVisible();
  expect(controls.getBackendState().accounts).toEqual([]);
});

test('Cancel deletes nothing', async () => {
  const { controls } = await openDialog('Delete account');

  await pressControl('Cancel');

  expect(controls.getBackendRequests('deleteAccount')).toEqual([]);
});

test.each([401, 500])('status %i is not shown as a deletion', async status => {
  const { controls } = await openDialog('Delete account');
  controls.setBackendFault('deleteAccount', { status });

  await pressControl('Delete for good');

  expect(screen.getByText('Couldn’t confirm the deletion')).toBeVisible();
});
