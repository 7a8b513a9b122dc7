// Each component selects only what it shows, so that a sample renders only the
// components whose readings it changes.
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { SessionChart } from '../../components/charts/SessionChart';
import { Card } from '../../components/common/Card';
import { ChargeRing } from '../../components/live/ChargeRing';
import { LimitingFactorLine } from '../../components/live/LimitingFactorLine';
import { LimitsCard } from '../../components/live/LimitsCard';
import { ReadingGauge } from '../../components/live/ReadingGauge';
import { ReadingsCard } from '../../components/live/ReadingsCard';
import { buildEnergyMetric } from '../../components/live/sessionMetrics';
import { formatSetupProgress } from '../../components/live/SetupSteps';
import { StaleLine } from '../../components/live/StaleLine';
import { spacing } from '../../config/theme';
import {
  selectChartSeries,
  selectCurrent,
  selectElapsedMs,
  selectEnergyKwh,
  selectIsEnergyAtLeast,
  selectLimitingFactor,
  selectLimits,
  selectPowerKw,
  selectRemainingTime,
  selectRequestedCurrent,
  selectRequestedVoltage,
  selectSoc,
  selectVoltage,
} from '../../store/selectors/readingSelectors';
import {
  selectIsStale,
  selectLastSampleAt,
} from '../../store/selectors/sessionSelectors';
import {
  formatCurrent,
  formatSoc,
  formatVoltage,
} from '../../utils/formatReadings';
import { formatRemainingTime, formatTimer } from '../../utils/formatTime';

function selectStaleSampleAt(state) {
  return selectIsStale(state) ? selectLastSampleAt(state) : null;
}

export function LiveRing() {
  const soc = useSelector(selectSoc);
  const powerKw = useSelector(selectPowerKw);
  const isStale = useSelector(selectIsStale);
  const staleSampleAt = useSelector(selectStaleSampleAt);
  return (
    <ChargeRing
      soc={soc}
      powerKw={powerKw}
      isStale={isStale}
      staleSampleAt={staleSampleAt}
    />
  );
}

export function LiveMetrics() {
  const remainingTime = useSelector(selectRemainingTime);
  const energyKwh = useSelector(selectEnergyKwh);
  const isEnergyAtLeast = useSelector(selectIsEnergyAtLeast);
  const elapsedMs = useSelector(selectElapsedMs);
  const isStale = useSelector(selectIsStale);
  const metrics = [
    { label: 'Time left', value: formatRemainingTime(remainingTime) },
    buildEnergyMetric({ energyKwh, isEnergyAtLeast }),
    { label: 'Elapsed', value: formatTimer(elapsedMs) },
  ];
  return <ReadingsCard metrics={metrics} isStale={isStale} />;
}

export function LiveSetupMetrics({ phase }) {
  const soc = useSelector(selectSoc);
  const elapsedMs = useSelector(selectElapsedMs);
  const isStale = useSelector(selectIsStale);
  const metrics = [
    { label: 'Step', value: formatSetupProgress(phase) },
    soc !== null && { label: 'Battery', value: formatSoc(soc) },
    { label: 'Elapsed', value: formatTimer(elapsedMs) },
  ].filter(Boolean);
  return <ReadingsCard metrics={metrics} isStale={isStale} />;
}

export function LiveStatusLine() {
  const isStale = useSelector(selectIsStale);
  const staleSampleAt = useSelector(selectStaleSampleAt);
  const limitingFactor = useSelector(selectLimitingFactor, shallowEqual);
  if (isStale) {
    return <StaleLine lastSampleAt={staleSampleAt} />;
  }
  return limitingFactor && <LimitingFactorLine {...limitingFactor} />;
}

function LiveGauge({
  selectActual,
  selectRequested,
  limitName,
  ...gaugeProps
}) {
  const actualValue = useSelector(selectActual);
  const requestedValue = useSelector(selectRequested);
  const maxValue = useSelector(state => selectLimits(state)[limitName]);
  const isStale = useSelector(selectIsStale);
  return (
    <ReadingGauge
      {...gaugeProps}
      actualValue={actualValue}
      requestedValue={requestedValue}
      maxValue={maxValue}
      isStale={isStale}
    />
  );
}

export function LiveGauges() {
  return (
    <View style={styles.gauges}>
      <LiveGauge
        label="Voltage"
        selectActual={selectVoltage}
        selectRequested={selectRequestedVoltage}
        limitName="carMaxV"
        formatValue={formatVoltage}
      />
      <LiveGauge
        label="Current"
        selectActual={selectCurrent}
        selectRequested={selectRequestedCurrent}
        limitName="carMaxA"
        formatValue={formatCurrent}
      />
    </View>
  );
}

export function LiveChart() {
  const series = useSelector(selectChartSeries);
  const isStale = useSelector(selectIsStale);
  return (
    <Card style={styles.chartCard}>
      <SessionChart series={series} isDimmed={isStale} />
    </Card>
  );
}

export function LiveLimits() {
  const limits = useSelector(selectLimits, shallowEqual);
  const isStale = useSelector(selectIsStale);
  const isAnyLimitKnown = Object.values(limits).some(Boolean);
  return isAnyLimitKnown && <LimitsCard limits={limits} isStale={isStale} />;
}

const styles = StyleSheet.create({
  gauges: { flexDirection: 'row', gap: spacing.md },
  chartCard: {
    paddingHorizontal: 14,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
