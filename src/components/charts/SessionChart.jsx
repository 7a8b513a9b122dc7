import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { POWER_CHART } from './chartDefinitions';
import { buildChartLayout } from './chartLayout';
import { ChartLegend } from './ChartLegend';
import { ChartPlot } from './ChartPlot';
import { describeChart } from './describeChart';

/**
 * @param series From src/domain/session/chartSeries.js.
 * @param {import('./chartDefinitions').ChartDefinition} definition
 * @param renderOverlay Receives the result of `buildChartLayout` and returns an
 *   absolutely positioned element, in the same coordinates, to cover the plot.
 */
export function SessionChart({
  series,
  definition = POWER_CHART,
  height = 116,
  isDimmed,
  isLegendHidden,
  renderOverlay,
}) {
  const { colors } = useAppTheme();
  const [width, setWidth] = useState(0);
  const layout = useMemo(
    () =>
      width > 0
        ? buildChartLayout(series, definition, { width, height })
        : null,
    [series, definition, width, height],
  );
  const lineColors = {
    primaryColor: isDimmed ? colors.outline : colors.powerLine,
    secondaryColor: isDimmed ? colors.outline : colors.socLine,
  };

  return (
    <View style={styles.chart}>
      <View style={isLegendHidden && styles.hidden}>
        <ChartLegend definition={definition} {...lineColors} />
      </View>
      <View
        style={{ height }}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        <View
          accessible
          role="img"
          aria-label={describeChart(series, definition)}
          style={StyleSheet.absoluteFill}
        >
          {layout && (
            <ChartPlot
              layout={layout}
              width={width}
              height={height}
              {...lineColors}
            />
          )}
        </View>
        {layout && renderOverlay?.(layout)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
  chart: { gap: spacing.xs },
});
