import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { openAdapterTab } from '../../support/adapterSteps';
import { pressControl } from '../../support/renderApp';

const DIALOG_TITLE = 'Leave without saving?';

async function leaveWithEdit() {
  const app = await openAdapterTab();
  await pressControl('Raise the power limit');
  await pressControl('Settings', 'tab');
  return app;
}

function expectSelectedTab(name) {
  expect(screen.getByRole('tab', { name })).toBeSelected();
  expect(screen.queryByText(DIALOG_TITLE)).toBeNull();
}

test('changes tab at once without edits', async () => {
  await openAdapterTab();

  await pressControl('Settings', 'tab');

  expectSelectedTab('Settings');
});

test('does not block the Live tab while a save is pending', async () => {
  const { controls } = await openAdapterTab();
  controls.setFault('ignoreRequest', 'writeSettings');
  await pressControl('Raise the power limit');
  await pressControl('Save to adapter');

  await pressControl('Live', 'tab');

  expectSelectedTab('Live');
});

test('keeps the edits on Keep editing', async () => {
  await leaveWithEdit();

  await pressControl('Keep editing');

  expectSelectedTab('Adapter');
  expect(screen.getByText('125 kW')).toBeVisible();
});

test('writes nothing on Discard and leave', async () => {
  const { controls } = await leaveWithEdit();

  await pressControl('Discard and leave');

  expectSelectedTab('Settings');
  expect(controls.getReceivedRequests('writeSettings')).toEqual([]);
});

test('stays on the Adapter tab when the driver comes back', async () => {
  await leaveWithEdit();
  await pressControl('Discard and leave');

  await pressControl('Adapter', 'tab');

  expectSelectedTab('Adapter');
});

test('leaves after Save and leave', async () => {
  const { controls } = await leaveWithEdit();

  await pressControl('Save and leave');

  expectSelectedTab('Settings');
  expect(controls.getAdapterState().settings.powerLimitKw).toBe(125);
});

test('stays when Save and leave fails', async () => {
  const { controls } = await leaveWithEdit();
  controls.setFault('rejectSettingsWrite');

  await pressControl('Save and leave');

  expectSelectedTab('Adapter');
  expect(screen.getByText('Couldn’t confirm the save')).toBeVisible();
});

describe('Android Back', () => {
  afterEach(() => jest.restoreAllMocks());

  test('asks before it leaves unsaved edits', async () => {
    await openAdapterTab({ platform: 'android' });
    jest.replaceProperty(Platform, 'OS', 'android');
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressControl('Raise the power limit');
    const [, handleBack] = addBackListener.mock.lastCall;

    await act(async () => handleBack());

    expect(screen.getByText(DIALOG_TITLE)).toBeVisible();
  });
});
