import {
  ChartExplorer,
  ChartPlaceholder,
} from '../../components/history/ChartExplorer';
import { MissingLogNotice } from '../../components/history/MissingLogNotice';
import { useSessionLog } from '../../hooks/useSessionLog';
import { readSessionLog } from '../../store/thunks/sessionLogThunks';

export function StoredSessionChart({ session }) {
  const { status, log } = useSessionLog(session, readSessionLog);
  if (status === 'loading') {
    return <ChartPlaceholder />;
  }
  // A session that charged has samples, unless its file was emptied since.
  if (status === 'missing' || log.chartSeries.length === 0) {
    return <MissingLogNotice />;
  }
  return <ChartExplorer series={log.chartSeries} />;
}
