import { useEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

function createSpringAnimation(value, toValue) {
  return Animated.spring(value, {
    toValue,
    stiffness: 320,
    damping: 26,
    useNativeDriver: true,
  });
}

/** For SVG and layout properties, which the native driver cannot animate. */
export function createEasedAnimation(value, toValue) {
  return Animated.timing(value, {
    toValue,
    duration: 450,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: false,
  });
}

/**
 * Returns an Animated.Value that starts at `target` and animates to each new
 * one. Under reduced motion it changes at once.
 */
export function useAnimatedTarget(
  target,
  createAnimation = createSpringAnimation,
) {
  const isMotionReduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(target));
  const previousTarget = useRef(target);

  useEffect(() => {
    if (target === previousTarget.current) {
      return;
    }
    previousTarget.current = target;
    if (isMotionReduced) {
      value.setValue(target);
    } else {
      createAnimation(value, target).start();
    }
  }, [createAnimation, isMotionReduced, target, value]);

  return value;
}
