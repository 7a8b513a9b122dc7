import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { ConfirmDialog } from '../../../src/components/common/ConfirmDialog';
import { renderComponent } from '../../support/renderComponent';

function renderDialog(props) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  renderComponent(
    <ConfirmDialog
      isVisible
      title="Stop charging?"
      confirmLabel="Stop"
      {...handlers}
      {...props}
    />,
  );
  return handlers;
}

function mockAndroidBackHandler() {
  const listeners = new Set();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  return { pressBack: () => [...listeners].some(listener => listener()) };
}

afterEach(() => jest.restoreAllMocks());

test('renders nothing while isVisible is false', () => {
  renderDialog({ isVisible: false });

  expect(screen.queryByText('Stop charging?')).not.toBeOnTheScreen();
});

test('calls only onConfirm for the confirm button', () => {
  const { onConfirm, onCancel } = renderDialog();

  fireEvent.press(screen.getByRole('button', { name: 'Stop' }));

  expect(onConfirm).toHaveBeenCalledTimes(1);
  expect(onCancel).not.toHaveBeenCalled();
});

test('calls only onCancel for the cancel button', () => {
  const { onConfirm, onCancel } = renderDialog();

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('consumes Android Back and calls onCancel', () => {
  const { pressBack } = mockAndroidBackHandler();
  const { onCancel } = renderDialog();

  const isConsumed = pressBack();

  expect(isConsumed).toBe(true);
  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('leaves Android Back to the navigator once closed', () => {
  const { pressBack } = mockAndroidBackHandler();
  renderDialog();

  screen.rerender(<ConfirmDialog isVisible={false} />);

  expect(pressBack()).toBe(false);
});
