import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

/** Returns an Animated.Value that runs from 0 to 1 every `periodMs`. It stays 0 under reduced motion. */
export function useLoopPhase(periodMs) {
  const isMotionReduced = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const animation = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: periodMs,
        easing: Easing.linear,
        useNativeDriver: true,
      }),
    );
    animation.start();
    return () => {
      animation.stop();
      phase.setValue(0);
    };
  }, [isMotionReduced, periodMs, phase]);

  return phase;
}
