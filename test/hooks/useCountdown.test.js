import { act, renderHook } from '@testing-library/react-native';
import { useCountdown } from '../../src/hooks/useCountdown';

function renderCountdown(deadlineMs) {
  jest.useFakeTimers({ now: 0 });
  return renderHook(useCountdown, { initialProps: deadlineMs });
}

test('rounds the remaining time up to whole seconds', () => {
  const { result } = renderCountdown(2300);

  expect(result.current).toBe(3);
});

test('changes when the remaining time crosses a whole second', () => {
  const { result } = renderCountdown(2300);

  act(() => jest.advanceTimersByTime(300));

  expect(result.current).toBe(2);
});

test('stays at 0 after the deadline', () => {
  const { result } = renderCountdown(2300);

  act(() => jest.advanceTimersByTime(10_000));

  expect(result.current).toBe(0);
});

test('starts when a deadline replaces null', () => {
  const { result, rerender } = renderCountdown(null);

  rerender(5000);
  act(() => jest.advanceTimersByTime(1000));

  expect(result.current).toBe(4);
});
