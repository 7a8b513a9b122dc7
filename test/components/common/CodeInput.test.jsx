import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { CodeInput } from '../../../src/components/common/CodeInput';
import { renderComponent } from '../../support/renderComponent';

function PinField(props) {
  const [value, setValue] = useState('');
  return (
    <CodeInput label="PIN" value={value} onChangeText={setValue} {...props} />
  );
}

function changeText(text) {
  fireEvent.changeText(screen.getByLabelText('PIN'), text);
}

function getCellValues() {
  return screen
    .getAllByTestId(/^otp_input_/, { includeHiddenElements: true })
    .map(cell => cell.props.value);
}

test.each(['123456', '123 456', ' 123-456\n', 'Code: 123456', '1234567'])(
  'distributes the pasted text %j over the six cells',
  text => {
    renderComponent(<PinField />);

    changeText(text);

    expect(getCellValues()).toEqual(['1', '2', '3', '4', '5', '6']);
  },
);

test('does not set caretHidden, which disables the Paste menu', () => {
  renderComponent(<PinField />);

  expect(screen.getByLabelText('PIN')).not.toHaveProp('caretHidden');
});

test('replaces a partial entry with a pasted code', () => {
  renderComponent(<PinField />);
  changeText('99');

  changeText('99123 456');

  expect(screen.getByLabelText('PIN')).toHaveDisplayValue('123456');
});

test('ignores characters other than digits', () => {
  renderComponent(<PinField />);

  changeText('1a.2');

  expect(screen.getByLabelText('PIN')).toHaveDisplayValue('12');
});

test('shows a dot for each digit when masked', () => {
  renderComponent(<PinField isMasked />);

  changeText('12');

  expect(getCellValues()).toEqual(['●', '●', '', '', '', '']);
});

test('calls onComplete once when typing continues past the sixth digit', async () => {
  const onComplete = jest.fn();
  renderComponent(<PinField onComplete={onComplete} />);

  await userEvent.type(screen.getByLabelText('PIN'), '1234567');

  expect(onComplete.mock.calls).toEqual([['123456']]);
});

test('empties the cells when value is reset', () => {
  renderComponent(<CodeInput label="PIN" value="123456" />);

  screen.rerender(<CodeInput label="PIN" value="" />);

  expect(getCellValues().join('')).toBe('');
});
