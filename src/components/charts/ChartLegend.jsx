import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { AppText } from '../common/AppText';

function LegendItem({ line: { name, unit }, color, isDashed }) {
  const strokeStyle = [styles.stroke, { backgroundColor: color }];
  return (
    <View style={styles.item}>
      <View style={styles.swatch}>
        <View style={strokeStyle} />
        {isDashed && <View style={strokeStyle} />}
      </View>
      <AppText variant="caption" color="textSecondary">
        {unit ? `${name}, ${unit}` : name}
      </AppText>
    </View>
  );
}

export function ChartLegend({ definition, primaryColor, secondaryColor }) {
  return (
    <View aria-hidden style={styles.legend}>
      <LegendItem line={definition.primary} color={primaryColor} />
      <LegendItem line={definition.secondary} color={secondaryColor} isDashed />
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { flexDirection: 'row', gap: 2, width: 12 },
  stroke: { flex: 1, height: 2.5, borderRadius: 1 },
});
