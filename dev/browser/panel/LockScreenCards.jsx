import iconUrl from '../../../assets/icon.svg';

const SYMBOL_PATHS = {
  live: 'M14 1 4 14h7l-1 9 10-13h-7z',
  warning: 'M12 2 0 22h24zM11 9h2v7h-2zM11 18h2v2h-2z',
  ended:
    'M12 1a11 11 0 1 0 0 22 11 11 0 0 0 0-22zM10.5 17 6 12.5l1.5-1.5 3 3 6-6L18 9.5z',
};

function BatteryBar({ percent }) {
  return (
    <progress
      className="lock-bar"
      aria-label="Battery"
      max={100}
      value={percent}
    />
  );
}

/** The counterpart of LockScreenView in ios/VoltspanWidgets/ChargingViews.swift. */
export function ActivityCard({ activity, onStop }) {
  const isExpired = activity.isExpired && activity.phase === 'live';
  const isStale = isExpired || activity.phase === 'stale';
  const symbol = isStale || activity.warningText ? 'warning' : activity.phase;

  return (
    <div className="lock-activity" data-stale={isStale}>
      <div className="lock-activity-row">
        <div>
          <small>
            <svg viewBox="0 0 24 24" data-symbol={symbol} aria-hidden>
              <path d={SYMBOL_PATHS[symbol]} fillRule="evenodd" />
            </svg>
            {isExpired ? 'Not updating' : activity.statusText}
          </small>
          <span className="lock-soc">{activity.socText}</span>
        </div>
        <div>
          <span className="lock-value">{activity.valueText}</span>
          <small>{isStale ? activity.asOfText : activity.detailText}</small>
        </div>
        {activity.canStop && (
          <button type="button" onClick={() => onStop()}>
            Stop
          </button>
        )}
      </div>
      <BatteryBar percent={activity.socPercent ?? 0} />
      {activity.warningText && (
        <p className="lock-warning">{activity.warningText}</p>
      )}
    </div>
  );
}

export function NotificationCard({ notification, onAction }) {
  const { title, body, progressPercent, actions } = notification;
  return (
    <div className="lock-notification">
      <div className="lock-notification-row">
        <img src={iconUrl} alt="" />
        <p>
          <b>{title}</b>
          {body}
        </p>
      </div>
      {progressPercent !== null && <BatteryBar percent={progressPercent} />}
      {actions.length > 0 && (
        <div className="lock-actions">
          {actions.map(action => (
            <button key={action} type="button" onClick={() => onAction(action)}>
              {action}
            </button>
          ))}
        </div>
      )}
    </div>
  );
}
