import { fireEvent, screen } from '@testing-library/react-native';
import { SessionChart } from '../../../src/components/charts/SessionChart';
import { renderComponent } from '../../support/renderComponent';

const SERIES = [
  { t: 0, powerKw: 0, soc: 20, segmentIndex: 0 },
  { t: 600_000, powerKw: 118.4, soc: 48, segmentIndex: 0 },
  { t: 1_860_000, powerKw: 50, soc: 80, segmentIndex: 0 },
];

function renderChart(props) {
  renderComponent(<SessionChart {...props} />);
  fireEvent(screen.getByRole('img'), 'layout', {
    nativeEvent: { layout: { width: 340 } },
  });
}

test('speaks a summary of both lines', () => {
  renderChart({ series: SERIES });

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Chart of 31 min. Power peaked at 118.4 kW, last reading 50.0 kW. Battery from 20% to 80%.',
  );
});

test('mentions a gap in the summary', () => {
  renderChart({ series: [SERIES[0], { ...SERIES[1], segmentIndex: 1 }] });

  expect(screen.getByRole('img')).toHaveAccessibleName(/readings are missing/);
});

test('renders an empty series', () => {
  renderChart({ series: [] });

  expect(screen.getByRole('img')).toHaveAccessibleName(/no readings yet/);
});

test('gives an overlay the scale that converts a position to a time', () => {
  const renderOverlay = jest.fn();

  renderChart({ series: SERIES, renderOverlay });

  const [{ plot, timeScale }] = renderOverlay.mock.lastCall;
  expect(timeScale.invert(plot.right)).toBe(1_860_000);
});
