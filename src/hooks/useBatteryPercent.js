import { useEffect, useState } from 'react';
import { useServices } from './useServices';

const POLL_INTERVAL_MS = 2000;

/** The phone's battery level from 1 to 100, or null while it is unknown. */
export function useBatteryPercent() {
  const { device } = useServices();
  const [batteryPercent, setBatteryPercent] = useState(null);

  useEffect(() => {
    const readBattery = () =>
      device.getBatteryPercent().then(setBatteryPercent);
    readBattery();
    const intervalId = setInterval(readBattery, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [device]);

  return batteryPercent;
}
