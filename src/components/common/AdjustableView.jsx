import { View } from 'react-native';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * A view whose value a screen reader can change.
 *
 * @param {{min: number, max: number, now: number, text: string}} value Integers
 *   and their spoken form.
 * @param {(direction: 1 | -1) => void} onStep
 */
export function AdjustableView({ label, value, onStep, ...viewProps }) {
  return (
    <View
      {...viewProps}
      accessible
      // iOS derives no trait from role="slider", so VoiceOver could not adjust it.
      accessibilityRole="adjustable"
      aria-label={label}
      accessibilityValue={value}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onStep(actionName === 'increment' ? 1 : -1)
      }
    />
  );
}
