import { useSelector } from 'react-redux';
import { Notice } from '../../components/common/Notice';
import { selectIsConnected } from '../../store/slices/connectionSlice';
import { OfflineNotice } from './OfflineNotice';

/** A notice for each connection that linking needs and lacks. */
export function LinkRequirements() {
  const isConnected = useSelector(selectIsConnected);
  return (
    <>
      <OfflineNotice message="Connect to the internet to link the adapter." />
      {!isConnected && (
        <Notice
          tone="warning"
          icon="bluetooth-off"
          title="Connect the adapter first"
          message="It has to confirm the link. Plug it in and keep your phone nearby."
        />
      )}
    </>
  );
}
