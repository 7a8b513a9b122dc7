import {
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';
import { Text } from 'react-native';
import { Dialog } from '../../../src/components/common/Dialog';
import { renderComponent } from '../../support/renderComponent';

function ScreenWithDialogs({ openCount }) {
  return (
    <>
      <Text>Screen content</Text>
      <Dialog isVisible={openCount >= 1} title="First dialog" />
      <Dialog isVisible={openCount >= 2} title="Second dialog" />
    </>
  );
}

function isTextHidden(text) {
  return isHiddenFromAccessibility(
    screen.getByText(text, { includeHiddenElements: true }),
  );
}

test('a screen reader reaches only the open dialog', () => {
  renderComponent(<ScreenWithDialogs openCount={1} />);

  expect(isTextHidden('Screen content')).toBe(true);
  expect(isTextHidden('First dialog')).toBe(false);
});

test('the screen stays hidden when one of two dialogs closes', () => {
  renderComponent(<ScreenWithDialogs openCount={2} />);

  screen.rerender(<ScreenWithDialogs openCount={1} />);

  expect(isTextHidden('Screen content')).toBe(true);
});

test('the screen is reachable again when the last dialog closes', () => {
  renderComponent(<ScreenWithDialogs openCount={1} />);

  screen.rerender(<ScreenWithDialogs openCount={0} />);

  expect(isTextHidden('Screen content')).toBe(false);
});
