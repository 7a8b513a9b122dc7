import { Animated, StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useLoopPhase } from '../../hooks/useLoopPhase';
import { Card } from './Card';

const PULSE_PERIOD_MS = 1400;

/** `label` tells a screen reader what is loading. */
export function SkeletonRows({ label, rowCount = 3 }) {
  const { colors } = useAppTheme();
  const opacity = useLoopPhase(PULSE_PERIOD_MS).interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, 0.45, 1],
  });
  const fill = { backgroundColor: colors.chip };

  return (
    <View accessible role="progressbar" aria-label={label} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Animated.View style={[styles.row, { opacity }]}>
            <View style={[styles.tile, fill]} />
            <View style={styles.lines}>
              <View style={[styles.title, fill]} />
              <View style={[styles.subtitle, fill]} />
            </View>
          </Animated.View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.tile,
  },
  lines: { flex: 1, gap: spacing.sm },
  title: { width: '62%', height: 14, borderRadius: radii.round },
  subtitle: { width: '40%', height: 10, borderRadius: radii.round },
});
