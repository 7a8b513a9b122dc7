import { useSelector } from 'react-redux';
import { Notice } from '../../components/common/Notice';
import { selectIsOnline } from '../../store/slices/phoneSlice';

/** Renders nothing while online. `message` says what that means on this screen. */
export function OfflineNotice({ message }) {
  const isOnline = useSelector(selectIsOnline);
  if (isOnline) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title="You’re offline"
      message={message}
    />
  );
}
