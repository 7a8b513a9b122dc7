import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { MessageState } from '../../components/common/MessageState';
import { CONNECTION_MESSAGES } from '../../components/pairing/connectionMessages';
import { ROUTES } from '../../config/routeNames';
import { useServices } from '../../hooks/useServices';
import { selectConnectionStatus } from '../../store/slices/connectionSlice';

const OUT_OF_RANGE_MESSAGE = {
  icon: 'power-plug-off-outline',
  title: 'Connect to change settings',
  message:
    'They’re stored on the adapter. Plug it in and keep your phone nearby.',
};

export function NotConnectedState() {
  const navigation = useNavigation();
  const { permissions } = useServices();
  const status = useSelector(selectConnectionStatus);

  const buttons = {
    pinRequired: {
      label: 'Enter PIN',
      onPress: () => navigation.navigate(ROUTES.adapterPin),
    },
    bluetoothUnauthorized: {
      label: 'Open settings',
      onPress: permissions.openSystemSettings,
    },
  };

  return (
    <MessageState {...(CONNECTION_MESSAGES[status] ?? OUT_OF_RANGE_MESSAGE)}>
      {buttons[status] && <Button {...buttons[status]} />}
    </MessageState>
  );
}
