import { Animated, StyleSheet, View } from 'react-native';
import { radii } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useProgress } from '../../hooks/useProgress';

/** @param progress A fraction from 0 to 1. */
export function ProgressBar({ progress, label }) {
  const { colors } = useAppTheme();
  const { animatedPercent, accessibilityProps } = useProgress(progress, label);
  const width = animatedPercent.interpolate({
    inputRange: [0, 100],
    outputRange: ['0%', '100%'],
  });
  return (
    <View
      {...accessibilityProps}
      style={[styles.bar, { backgroundColor: colors.divider }]}
    >
      <Animated.View
        style={[styles.bar, { width, backgroundColor: colors.powerLine }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.round },
});
