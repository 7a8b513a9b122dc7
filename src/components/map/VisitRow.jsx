import { formatLongDateTime } from '../../utils/formatHistory';
import { formatPower } from '../../utils/formatReadings';
import { joinDetails } from '../../utils/formatText';
import { formatDuration } from '../../utils/formatTime';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { describeEnergy } from '../history/describeSession';

/** `onPress` receives the session's key. */
export function VisitRow({ session, nowMs, onPress }) {
  return (
    <ListRow
      title={formatLongDateTime(session.startedAt, nowMs)}
      subtitle={joinDetails(
        describeEnergy(session),
        formatDuration(session.durationMs),
      )}
      badge={
        <AppText weight="semiBold">{formatPower(session.peakPowerKw)}</AppText>
      }
      onPress={() => onPress(session.key)}
    />
  );
}
