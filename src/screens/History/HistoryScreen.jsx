import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { MessageState } from '../../components/common/MessageState';
import { MonthHeading } from '../../components/history/MonthHeading';
import { SessionRow } from '../../components/history/SessionRow';
import { MetricsCard } from '../../components/layout/MetricsCard';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { buildEnergyMetric } from '../../components/live/sessionMetrics';
import { ROUTES } from '../../config/routeNames';
import { useIsInTab } from '../../hooks/useIsInTab';
import { useOpenSession } from '../../hooks/useOpenSession';
import {
  selectHistoryTotals,
  selectSessionsByMonth,
} from '../../store/selectors/historySelectors';
import {
  selectHistoryStatus,
  selectSitesById,
} from '../../store/slices/historySlice';
import { downloadRequested } from '../../store/slices/logDownloadSlice';
import { formatTotalEnergy } from '../../utils/formatHistory';
import { formatPower } from '../../utils/formatReadings';
import { formatInteger } from '../../utils/formatText';
import { HistoryLoadState } from './HistoryLoadState';
import { HistoryNotices } from './HistoryNotices';

function listMetrics(totals) {
  return [
    {
      label: totals.sessionCount === 1 ? 'Session' : 'Sessions',
      value: formatInteger(totals.sessionCount),
    },
    {
      ...buildEnergyMetric(totals),
      value: formatTotalEnergy(totals.energyKwh),
    },
    { label: 'Best peak', value: formatPower(totals.peakPowerKw) },
  ];
}

/** Each month's heading, followed by its sessions. */
function listRows(months) {
  return months.flatMap(month =>
    [{ key: `month/${month.sessions[0].key}`, month }].concat(month.sessions),
  );
}

/** As a tab it offers the download. Opened from Welcome, it leads on to the map. */
function HistoryHeader({ navigation }) {
  const dispatch = useDispatch();
  const isInTab = useIsInTab();
  const action = isInTab
    ? {
        label: 'Download log',
        icon: 'download',
        onPress: () => dispatch(downloadRequested()),
      }
    : {
        label: 'Map',
        icon: 'map-marker-radius',
        onPress: () => navigation.navigate(ROUTES.map),
      };
  return (
    <ScreenHeader
      title="History"
      isLarge
      onBack={isInTab ? null : navigation.goBack}
      trailing={<Button {...action} variant="tonal" isCompact />}
    />
  );
}

export function HistoryScreen({ navigation }) {
  const status = useSelector(selectHistoryStatus);
  const months = useSelector(selectSessionsByMonth);
  const totals = useSelector(selectHistoryTotals);
  const sitesById = useSelector(selectSitesById);
  const openSession = useOpenSession();
  const rows = useMemo(() => listRows(months), [months]);
  const hasSessions = rows.length > 0;

  function renderRow({ item }) {
    return item.month ? (
      <MonthHeading {...item.month} />
    ) : (
      <SessionRow
        session={item}
        site={sitesById[item.siteId]}
        onPress={openSession}
      />
    );
  }

  return (
    <Screen
      hero={<HistoryHeader navigation={navigation} />}
      metrics={hasSessions && <MetricsCard metrics={listMetrics(totals)} />}
      list={hasSessions && { data: rows, renderItem: renderRow }}
    >
      {status === 'loaded' ? (
        <HistoryNotices />
      ) : (
        <HistoryLoadState status={status} />
      )}
      {status === 'loaded' && !hasSessions && (
        <MessageState
          icon="history"
          title="No sessions yet"
          message="Every charge appears here by itself, with its chart and how it ended."
        />
      )}
    </Screen>
  );
}
