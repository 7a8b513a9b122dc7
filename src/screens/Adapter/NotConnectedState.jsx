import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { MessageState } from '../../components/common/MessageState';
import { CONNECTION_MESSAGES } from '../../components/pairing/connectionMessages';
import { useConnectionAction } from '../../hooks/useConnectionAction';
import { selectConnectionStatus } from '../../store/slices/connectionSlice';

const OUT_OF_RANGE_MESSAGE = {
  icon: 'power-plug-off-outline',
  title: 'Connect to change settings',
  message:
    'They’re stored on the adapter. Plug it in and keep your phone nearby.',
};

export function NotConnectedState() {
  const status = useSelector(selectConnectionStatus);

  const action = useConnectionAction(status);

  return (
    <MessageState {...(CONNECTION_MESSAGES[status] ?? OUT_OF_RANGE_MESSAGE)}>
      {action && <Button {...action} />}
    </MessageState>
  );
}
