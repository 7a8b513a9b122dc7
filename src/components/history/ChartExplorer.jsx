import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import {
  CURRENT_CHART,
  POWER_CHART,
  VOLTAGE_CHART,
} from '../charts/chartDefinitions';
import { ChartScrubber } from '../charts/ChartScrubber';
import { SessionChart } from '../charts/SessionChart';
import { Card } from '../common/Card';
import { SegmentedControl } from '../common/SegmentedControl';

const CHART_HEIGHT = 152;

const DEFINITIONS = [POWER_CHART, CURRENT_CHART, VOLTAGE_CHART];

const OPTIONS = DEFINITIONS.map(({ primary }, index) => ({
  value: index,
  label: primary.name,
}));

/** A finished session's chart, with a choice of reading and touch scrubbing. */
export function ChartExplorer({ series }) {
  const [definitionIndex, setDefinitionIndex] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(null);
  const definition = DEFINITIONS[definitionIndex];

  // Clearing the selection shows the legend of the new lines.
  function selectDefinition(index) {
    setDefinitionIndex(index);
    setSelectedIndex(null);
  }

  function renderScrubber(layout) {
    return (
      <ChartScrubber
        series={series}
        definition={definition}
        layout={layout}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <SessionChart
        series={series}
        definition={definition}
        height={CHART_HEIGHT}
        isLegendHidden={selectedIndex !== null}
        renderOverlay={renderScrubber}
      />
      <SegmentedControl
        label="Reading on the chart"
        options={OPTIONS}
        value={definitionIndex}
        onValueChange={selectDefinition}
      />
    </Card>
  );
}

/** Has the height of ChartExplorer, so that nothing moves when the chart appears. */
export function ChartPlaceholder() {
  const { colors } = useAppTheme();
  return (
    <Card
      accessible
      role="progressbar"
      aria-label="Loading the chart"
      style={styles.placeholder}
    >
      <ActivityIndicator aria-hidden color={colors.primary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md },
  placeholder: { height: CHART_HEIGHT + 102, justifyContent: 'center' },
});
