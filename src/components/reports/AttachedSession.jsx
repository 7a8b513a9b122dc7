import { LOG_TEXTS } from '../../config/reportTexts';
import { formatCoordinates } from '../../domain/history/chargerSites';
import { getReportedEndReason } from '../../domain/history/storedSession';
import { decodeChargerId } from '../../domain/session/chargerId';
import { explainSessionEnd } from '../../domain/session/endExplanations';
import { isAdapterFault } from '../../domain/uploads/sessionSnapshot';
import { formatShortDateTime } from '../../utils/formatHistory';
import { joinDetails } from '../../utils/formatText';
import { KeyValueRow } from '../common/KeyValueRow';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';

function listAdapterFacts({ serial, firmwareVersion }) {
  return [
    { label: 'Adapter serial', value: serial },
    { label: 'Firmware', value: firmwareVersion },
  ];
}

function listSessionFacts({ carVin, location, chargerId }, logState) {
  return [
    {
      label: 'Charger–car log',
      value: LOG_TEXTS[logState].value,
      isDimmed: logState !== 'included',
    },
    { label: 'Car VIN', value: carVin },
    { label: 'Location', value: location && formatCoordinates(location) },
    { label: 'Charger ID', value: decodeChargerId(chargerId) },
  ];
}

function renderFact({ label, value, isDimmed = !value }) {
  return (
    <KeyValueRow
      key={label}
      label={label}
      value={value ?? 'Not recorded'}
      isDimmed={isDimmed}
    />
  );
}

/** The session of a report and the personal data that goes with it. Read-only. */
export function AttachedSession({ session, site, logState }) {
  const hasSession = !isAdapterFault(session);
  const isFault = session.endReason === 'fault';
  const { title } = explainSessionEnd({
    endReason: getReportedEndReason(session),
    faultCode: session.faultCode,
  });

  return (
    <ListCard>
      <ListRow
        icon={isFault ? 'alert-circle-outline' : 'ev-station'}
        iconTone={isFault ? 'error' : 'info'}
        title={title}
        subtitle={
          hasSession
            ? joinDetails(formatShortDateTime(session.startedAt), site?.label)
            : 'No session was running'
        }
      />
      {hasSession && listSessionFacts(session, logState).map(renderFact)}
      {listAdapterFacts(session).map(renderFact)}
    </ListCard>
  );
}
