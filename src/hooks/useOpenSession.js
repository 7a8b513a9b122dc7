import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { ROUTES } from '../config/routeNames';

/** Returns a stable function that opens Session Detail for a session key. */
export function useOpenSession() {
  const navigation = useNavigation();
  return useCallback(
    sessionKey => navigation.navigate(ROUTES.sessionDetail, { sessionKey }),
    [navigation],
  );
}
