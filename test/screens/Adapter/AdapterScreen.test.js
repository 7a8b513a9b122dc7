import Slider from '@react-native-community/slider';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  disconnectAdapter,
  openAdapterTab,
  reconnectAdapter,
} from '../../support/adapterSteps';
import { getButton, pressControl } from '../../support/renderApp';

function dragSlider(valueKw) {
  fireEvent(screen.UNSAFE_getByType(Slider), 'valueChange', valueKw);
}

test('shows the values read from the adapter', async () => {
  await openAdapterTab();

  expect(screen.getByText('120 kW')).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Automatically' })).toBeChecked();
  expect(
    screen.getByRole('switch', { name: 'Voltage matching' }),
  ).toBeChecked();
  expect(
    screen.getByRole('switch', { name: 'Status light' }),
  ).not.toBeChecked();
});

test('labels a feature that the app does not know', async () => {
  const { controls } = await openAdapterTab();

  controls.setAdapterSettings({ features: { coldWeatherBoost: true } });
  await reconnectAdapter(controls);

  expect(
    screen.getByRole('switch', { name: 'Cold weather boost' }),
  ).toBeChecked();
});

test('hides the values while not connected', async () => {
  const { controls } = await openAdapterTab();

  await disconnectAdapter(controls);

  expect(screen.getByText('Connect to change settings')).toBeVisible();
  expect(screen.queryByText('120 kW')).toBeNull();
});

test('hides the previous connection’s values while it reads', async () => {
  const { controls } = await openAdapterTab();

  controls.setFault('ignoreRequest', 'readSettings');
  await reconnectAdapter(controls);

  expect(screen.getByLabelText('Reading the adapter’s settings')).toBeVisible();
  expect(screen.queryByText('120 kW')).toBeNull();
});

test('reads again on Retry after a failed read', async () => {
  const { controls } = await openAdapterTab();
  controls.setFault('rejectRequest', 'readSettings');
  await reconnectAdapter(controls);
  expect(screen.getByText('Couldn’t read the settings')).toBeVisible();

  await pressControl('Retry');

  expect(screen.getByText('120 kW')).toBeVisible();
});

test('restores the adapter’s values on Discard', async () => {
  await openAdapterTab();
  dragSlider(60);

  await pressControl('Discard');

  expect(screen.getByText('120 kW')).toBeVisible();
});

test('has nothing to save after an edit is undone', async () => {
  await openAdapterTab();

  await pressControl('Status light', 'switch');
  await pressControl('Status light', 'switch');

  expect(screen.queryByText('Save to adapter')).toBeNull();
});

describe('the power limit', () => {
  test.each([
    ['Raise the power limit', '125 kW'],
    ['Lower the power limit', '115 kW'],
  ])('after "%s" is %s', async (buttonName, expectedText) => {
    await openAdapterTab();

    await pressControl(buttonName);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('follows the slider without waiting for the drag to end', async () => {
    await openAdapterTab();

    dragSlider(75);

    expect(screen.getByText('75 kW')).toBeVisible();
    expect(getButton('Save to adapter')).toBeEnabled();
  });

  test('follows the adjust gesture of a screen reader', async () => {
    await openAdapterTab();
    dragSlider(75);
    const control = screen.getByRole('adjustable', { name: 'Power limit' });

    fireEvent(control, 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(control).toHaveAccessibilityValue({ text: '70 kW' });
  });

  test('stops at the adapter’s maximum', async () => {
    await openAdapterTab();

    dragSlider(250);

    expect(screen.getByText('200 kW')).toBeVisible();
    expect(getButton('Raise the power limit')).toBeDisabled();
  });

  test('stops at 10 kW', async () => {
    await openAdapterTab();

    dragSlider(10);

    expect(getButton('Lower the power limit')).toBeDisabled();
  });

  test('is clamped when a reconnection reports a lower maximum', async () => {
    const { controls } = await openAdapterTab();
    dragSlider(180);

    controls.setMaxPowerKw(150);
    await reconnectAdapter(controls);

    expect(screen.getByText('150 kW')).toBeVisible();
  });
});
