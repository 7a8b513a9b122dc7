import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { computeHistoryTotals } from '../../domain/history/sessionHistory';
import { formatMonth, formatTotalEnergy } from '../../utils/formatHistory';
import { AppText } from '../common/AppText';
import { describeEnergy } from './describeSession';

export function MonthHeading({ monthStart, sessions }) {
  const totals = computeHistoryTotals(sessions);
  return (
    <View style={styles.heading}>
      <AppText
        role="heading"
        variant="label"
        weight="semiBold"
        color="textSecondary"
      >
        {formatMonth(monthStart)}
      </AppText>
      {sessions.length > 1 && totals.energyKwh > 0 && (
        <AppText variant="label" color="textSecondary">
          {describeEnergy(totals, formatTotalEnergy)} added
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.sm,
  },
});
