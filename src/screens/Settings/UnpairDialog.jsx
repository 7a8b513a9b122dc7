import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { Notice } from '../../components/common/Notice';
import { selectIsSessionActive } from '../../store/selectors/sessionSelectors';
import { unpairAdapter } from '../../store/thunks/adapterThunks';

export function UnpairDialog({ adapterName, onClose }) {
  const dispatch = useDispatch();
  const isSessionActive = useSelector(selectIsSessionActive);
  const [status, setStatus] = useState('idle');

  // Success unmounts this dialog, because the navigator returns to Welcome.
  async function confirmUnpair() {
    setStatus('pending');
    const isUnpaired = await dispatch(unpairAdapter());
    if (!isUnpaired) {
      setStatus('failed');
    }
  }

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      icon="bluetooth-off"
      title={`Unpair ${adapterName}?`}
      message="Your sessions stay on this phone. You’ll need the adapter’s PIN to pair it again."
      confirmLabel="Unpair"
      isLoading={status === 'pending'}
      onConfirm={confirmUnpair}
      onCancel={onClose}
    >
      {isSessionActive && (
        <Notice
          tone="warning"
          title="Unpairing won’t stop this charge"
          message="You won’t be able to watch or stop it from this phone. Use the charger’s stop button."
        />
      )}
      {status === 'failed' && (
        <Notice
          tone="error"
          title="Couldn’t unpair"
          message="Your phone couldn’t save the change. Try again."
        />
      )}
    </ConfirmDialog>
  );
}
