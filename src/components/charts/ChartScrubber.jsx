import { bisector } from 'd3-array';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { joinDetails } from '../../utils/formatText';
import { formatTimer } from '../../utils/formatTime';
import { AdjustableView } from '../common/AdjustableView';
import { AppText } from '../common/AppText';

// The readout replaces the legend, so that it never hides the lines.
const READOUT_HEIGHT = 24;

const DOT_SIZE = 12;
const ACCESSIBILITY_STEP_COUNT = 20;

const findNearestIndex = bisector(point => point.t).center;

function describePoint(point, { primary, secondary }) {
  const secondaryValue = point[secondary.field];
  const secondaryName = secondary.isPercentage ? '' : `${secondary.name} `;
  return joinDetails(
    formatTimer(point.t),
    primary.formatValue(point[primary.field]),
    secondaryValue !== null &&
      secondaryName + secondary.formatValue(secondaryValue),
  );
}

function ChartCursor({ point, definition, layout }) {
  const { colors } = useAppTheme();
  const { plot, timeScale, primaryScale } = layout;
  const x = timeScale(point.t);
  const y = primaryScale(point[definition.primary.field]);
  const position = (x - plot.left) / (plot.right - plot.left);

  return (
    <View style={[StyleSheet.absoluteFill, styles.cursor]}>
      <View
        style={[
          styles.line,
          { left: x, height: plot.bottom, backgroundColor: colors.outline },
        ]}
      />
      <View
        style={[
          styles.dot,
          {
            left: x,
            top: y,
            backgroundColor: colors.powerLine,
            borderColor: colors.card,
          },
        ]}
      />
      {/* The spacers move the readout with the cursor and keep it inside the chart. */}
      <View style={styles.readoutRow}>
        <View style={{ flexGrow: position }} />
        <View style={[styles.readout, { backgroundColor: colors.text }]}>
          <AppText
            variant="caption"
            weight="semiBold"
            color="background"
            isTabular
            maxFontSizeMultiplier={1.3}
          >
            {describePoint(point, definition)}
          </AppText>
        </View>
        <View style={{ flexGrow: 1 - position }} />
      </View>
    </View>
  );
}

/**
 * The overlay of a SessionChart that selects the sample nearest to a touch.
 *
 * @param {?number} selectedIndex An index into `series`.
 */
export function ChartScrubber({
  series,
  definition,
  layout,
  selectedIndex,
  onSelect,
}) {
  const originX = useRef(0);
  const point = series[selectedIndex];

  function selectTouchedPoint({ nativeEvent }) {
    const t = layout.timeScale.invert(nativeEvent.pageX - originX.current);
    onSelect(findNearestIndex(series, t));
  }

  // `locationX` is reliable only while the touch is inside this view.
  function beginScrubbing(event) {
    originX.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    selectTouchedPoint(event);
  }

  function stepSelection(direction) {
    const stepSize = Math.ceil(series.length / ACCESSIBILITY_STEP_COUNT);
    const index = (selectedIndex ?? 0) + direction * stepSize;
    onSelect(Math.min(Math.max(index, 0), series.length - 1));
  }

  return (
    <AdjustableView
      label="Reading at a time in the session"
      value={{
        min: 0,
        max: series.length - 1,
        now: selectedIndex ?? 0,
        text: describePoint(point ?? series[0], definition),
      }}
      onStep={stepSelection}
      onStartShouldSetResponder={() => true}
      onResponderGrant={beginScrubbing}
      onResponderMove={selectTouchedPoint}
      style={[StyleSheet.absoluteFill, styles.scrubber]}
    >
      {point && (
        <ChartCursor point={point} definition={definition} layout={layout} />
      )}
    </AdjustableView>
  );
}

const styles = StyleSheet.create({
  scrubber: { userSelect: 'none' },
  cursor: { pointerEvents: 'none' },
  line: { position: 'absolute', top: 0, width: 1, marginLeft: -0.5 },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderWidth: 2,
    borderRadius: radii.round,
  },
  readoutRow: { flexDirection: 'row', marginTop: -READOUT_HEIGHT },
  readout: {
    justifyContent: 'center',
    height: READOUT_HEIGHT,
    paddingHorizontal: 10,
    borderRadius: spacing.sm,
  },
});
