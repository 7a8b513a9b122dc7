import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../config/routeNames';
import { useServices } from './useServices';

/** The props of the Button that resolves `connectionStatus`, if one does. */
export function useConnectionAction(connectionStatus) {
  const navigation = useNavigation();
  const { permissions } = useServices();
  const actions = {
    pinRequired: {
      label: 'Enter PIN',
      onPress: () => navigation.navigate(ROUTES.adapterPin),
    },
    bluetoothUnauthorized: {
      label: 'Open settings',
      onPress: permissions.openSystemSettings,
    },
  };
  return actions[connectionStatus];
}
