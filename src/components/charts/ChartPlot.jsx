import { memo } from 'react';
import Svg, { G, Line, Path, Text } from 'react-native-svg';
import { fontFamilies } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

const LABEL_FONT_SIZE = 11;
const LABEL_GAP = 5;
const VALUE_LABEL_BASELINE_OFFSET = 4;
const TIME_LABEL_BASELINE_OFFSET = 18;

function TickLabel(textProps) {
  const { colors } = useAppTheme();
  return (
    <Text
      fill={colors.textSecondary}
      fontFamily={fontFamilies.regular}
      fontSize={LABEL_FONT_SIZE}
      {...textProps}
    />
  );
}

function ChartAxes({ layout: { plot, valueTicks, timeTicks } }) {
  const { colors } = useAppTheme();
  return (
    <G>
      {valueTicks.map(({ y, leftLabel, rightLabel }) => (
        <G key={y}>
          <Line
            x1={plot.left}
            x2={plot.right}
            y1={y}
            y2={y}
            stroke={colors.divider}
          />
          <TickLabel
            x={plot.left - LABEL_GAP}
            y={y + VALUE_LABEL_BASELINE_OFFSET}
            textAnchor="end"
          >
            {leftLabel}
          </TickLabel>
          {rightLabel && (
            <TickLabel
              x={plot.right + LABEL_GAP}
              y={y + VALUE_LABEL_BASELINE_OFFSET}
            >
              {rightLabel}
            </TickLabel>
          )}
        </G>
      ))}
      {timeTicks.map(({ x, label }) => (
        <TickLabel
          key={label}
          x={x}
          y={plot.bottom + TIME_LABEL_BASELINE_OFFSET}
          textAnchor="middle"
        >
          {label}
        </TickLabel>
      ))}
    </G>
  );
}

/** Memoized, so that a moving overlay does not redraw the paths. */
export const ChartPlot = memo(function ChartPlot({
  layout,
  width,
  height,
  primaryColor,
  secondaryColor,
}) {
  return (
    <Svg width={width} height={height}>
      <ChartAxes layout={layout} />
      <Path d={layout.areaPath} fill={primaryColor} fillOpacity={0.14} />
      <G fill="none" strokeLinejoin="round">
        <Path
          d={layout.secondaryPath}
          stroke={secondaryColor}
          strokeWidth={2}
          strokeDasharray={[5, 3]}
        />
        <Path
          d={layout.primaryPath}
          stroke={primaryColor}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      </G>
    </Svg>
  );
});
