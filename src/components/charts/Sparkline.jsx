import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import Svg, { Path } from 'react-native-svg';
import { useAppTheme } from '../../hooks/useAppTheme';

const WIDTH = 54;
const HEIGHT = 26;
const STROKE_WIDTH = 2;
// Shared by all rows, so that a slow charge looks lower than a fast one.
const MIN_AXIS_MAXIMUM_KW = 150;

/** @param powersKw From src/domain/history/sparkline.js. */
export function Sparkline({ powersKw }) {
  const { colors } = useAppTheme();
  const xScale = scaleLinear(
    [0, powersKw.length],
    [STROKE_WIDTH, WIDTH - STROKE_WIDTH],
  );
  const yScale = scaleLinear(
    [0, Math.max(MIN_AXIS_MAXIMUM_KW, ...powersKw)],
    [HEIGHT - STROKE_WIDTH, STROKE_WIDTH],
  );
  const buildPath = line((_, index) => xScale(index), yScale)
    .defined(powerKw => powerKw !== null)
    .digits(1);

  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <Path
        // Every session starts at 0 kW.
        d={buildPath([0, ...powersKw])}
        fill="none"
        stroke={colors.powerLine}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
