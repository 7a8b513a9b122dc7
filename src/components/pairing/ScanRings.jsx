import { Animated, StyleSheet, View } from 'react-native';
import { radii } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useLoopPhase } from '../../hooks/useLoopPhase';
import { IconTile } from '../common/IconTile';

const PULSE_PERIOD_MS = 3600;
const CENTER_SCALE = 0.4;
// Under reduced motion the rings rest at these phases.
const PHASE_OFFSETS = [0.73, 0.4, 0.07];

export function ScanRings({ icon, size }) {
  const { colors } = useAppTheme();
  const loopPhase = useLoopPhase(PULSE_PERIOD_MS);

  function getRingStyle(phaseOffset) {
    const phase = Animated.modulo(Animated.add(loopPhase, phaseOffset), 1);
    const scale = phase.interpolate({
      inputRange: [0, 0.4, 0.73, 1],
      outputRange: [CENTER_SCALE - 0.05, 0.69, 0.96, 1.06],
    });
    const opacity = phase.interpolate({
      inputRange: [0, 0.4, 1],
      outputRange: [1, 0.95, 0],
    });
    return { backgroundColor: colors.chip, opacity, transform: [{ scale }] };
  }

  return (
    <View style={[styles.rings, { width: size, height: size }]}>
      {PHASE_OFFSETS.map(phaseOffset => (
        <Animated.View
          key={phaseOffset}
          style={[
            StyleSheet.absoluteFill,
            styles.ring,
            getRingStyle(phaseOffset),
          ]}
        />
      ))}
      <IconTile icon={icon} tone="primary" size={size * CENTER_SCALE} isRound />
    </View>
  );
}

const styles = StyleSheet.create({
  rings: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { borderRadius: radii.round },
});
