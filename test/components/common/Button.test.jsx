import { fireEvent, screen } from '@testing-library/react-native';
import { Button } from '../../../src/components/common/Button';
import { renderComponent } from '../../support/renderComponent';

function renderButton(props) {
  const onPress = jest.fn();
  renderComponent(<Button label="Save" onPress={onPress} {...props} />);
  return onPress;
}

function pressButton() {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('calls onPress once for a double tap', () => {
  const onPress = renderButton();

  pressButton();
  jest.setSystemTime(Date.now() + 150);
  pressButton();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each([
  ['500 ms later', 500],
  ['after the clock is set back', -3_600_000],
])('accepts a second press %s', (_description, offsetMs) => {
  const onPress = renderButton();

  pressButton();
  jest.setSystemTime(Date.now() + offsetMs);
  pressButton();

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('accepts every tap when isRepeatable is set', () => {
  const onPress = renderButton({ isRepeatable: true });

  pressButton();
  pressButton();

  expect(onPress).toHaveBeenCalledTimes(2);
});

test.each(['isLoading', 'isDisabled'])('is disabled when %s is set', name => {
  renderButton({ [name]: true });

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
