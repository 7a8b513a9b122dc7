import { useEffect, useState } from 'react';
import { mergePermissionCheck } from '../domain/permissions';
import { useServices } from './useServices';

/**
 * The system settings that govern the lock screen, read again whenever the app
 * returns to the foreground. Both values are null until they are known.
 */
export function useNotificationAccess() {
  const { appState, lockScreenAccess, permissions } = useServices();
  const [permissionStatus, setPermissionStatus] = useState(null);
  const [isDisplayRestricted, setIsDisplayRestricted] = useState(null);

  useEffect(() => {
    async function readSettings() {
      const status = await permissions.checkPermission('notifications');
      setPermissionStatus(previous => mergePermissionCheck(previous, status));
      setIsDisplayRestricted(await lockScreenAccess.isDisplayRestricted());
    }

    readSettings();
    return appState.onChange(isForeground => {
      if (isForeground) {
        readSettings();
      }
    });
  }, [appState, lockScreenAccess, permissions]);

  async function requestPermission() {
    setPermissionStatus(await permissions.requestPermission('notifications'));
  }

  return { permissionStatus, isDisplayRestricted, requestPermission };
}
