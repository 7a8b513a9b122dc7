import { StyleSheet, View } from 'react-native';
import { radii, shadows, spacing } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

export function Card({ isRaised, style, ...viewProps }) {
  const { colors } = useAppTheme();
  const backgroundColor = isRaised ? colors.raisedCard : colors.card;
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        isRaised && styles.raised,
        { backgroundColor },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.card,
  },
  raised: { boxShadow: shadows.raised },
});
