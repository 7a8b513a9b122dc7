import dayjs from 'dayjs';
import { useEffect, useReducer } from 'react';
import { getLockScreenState } from '../../phone/lockScreen/lockScreenState';
import { ActivityCard, NotificationCard } from './LockScreenCards';
import { Checkbox, Section } from './PanelInputs';
import './lockScreen.css';

/** Draws what the app has passed to Notifee and to the Live Activity module. */
export function LockScreenSection({ environment: { controls, phone } }) {
  const [, refreshSection] = useReducer(renderCount => renderCount + 1, 0);

  useEffect(() => {
    phone.events.on('change', refreshSection);
    return () => phone.events.off('change', refreshSection);
  }, [phone]);

  const { activity, notifications } = controls.getLockScreen();
  const { areActivitiesEnabled, isBatteryOptimized } =
    getLockScreenState(phone);

  return (
    <Section title="Lock screen">
      <Checkbox
        label="Phone locked"
        isChecked={phone.state.appState === 'background'}
        onChange={isLocked => controls.setForeground(!isLocked)}
      />
      {phone.platform === 'ios' ? (
        <Checkbox
          label="Live Activities allowed"
          isChecked={areActivitiesEnabled}
          onChange={controls.setLiveActivitiesEnabled}
        />
      ) : (
        <Checkbox
          label="Battery optimization"
          isChecked={isBatteryOptimized}
          onChange={controls.setBatteryOptimized}
        />
      )}
      <div className="lock-screen" role="group" aria-label="Lock screen">
        <p className="lock-date">{dayjs().format('dddd D MMMM')}</p>
        <p className="lock-time">{dayjs().format('HH:mm')}</p>
        {activity && (
          <ActivityCard
            activity={activity}
            onStop={controls.pressActivityStop}
          />
        )}
        {notifications.map(notification => (
          <NotificationCard
            key={notification.id}
            notification={notification}
            onAction={controls.pressNotificationAction}
          />
        ))}
      </div>
    </Section>
  );
}
