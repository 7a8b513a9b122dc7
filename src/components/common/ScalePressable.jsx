import { useRef, useState } from 'react';
import { Animated, Pressable, StyleSheet } from 'react-native';
import { useAnimatedTarget } from '../../hooks/useAnimatedTarget';
import { useReducedMotion } from '../../hooks/useReducedMotion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.96;
export const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * The base of every control. A double tap calls `onPress` once, unless
 * `isRepeatable` is set, as for a stepper or a switch.
 */
export function ScalePressable({
  onPress,
  isDisabled,
  isRepeatable,
  style,
  ...pressableProps
}) {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const scale = useAnimatedTarget(
    isPressed && !isMotionReduced ? PRESSED_SCALE : 1,
  );
  const lastPressedAt = useRef(-Infinity);

  function handlePress() {
    // The absolute value keeps the control usable if the clock is set back.
    const elapsedMs = Math.abs(Date.now() - lastPressedAt.current);
    if (isRepeatable || elapsedMs >= DOUBLE_TAP_INTERVAL_MS) {
      lastPressedAt.current = Date.now();
      onPress();
    }
  }

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      disabled={isDisabled}
      onPress={handlePress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, isPressed && styles.pressed, { transform: [{ scale }] }]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.85 },
});
