import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { StopButton } from '../../components/live/StopButton';
import { StopWarning } from '../../components/live/StopWarning';
import { selectStopStatus } from '../../store/selectors/sessionSelectors';
import { stopCharging } from '../../store/thunks/sessionThunks';

export function StopControl({ sessionNumber, phase, canStop }) {
  const dispatch = useDispatch();
  const stopStatus = useSelector(selectStopStatus);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isStopping = stopStatus === 'pending' || !canStop;

  // The car, the charger or the lock screen can begin the stop first.
  if (isDialogOpen && isStopping) {
    setIsDialogOpen(false);
  }

  function confirmStop() {
    setIsDialogOpen(false);
    dispatch(stopCharging({ sessionNumber }));
  }

  return (
    <>
      <StopWarning stopStatus={stopStatus} />
      <StopButton
        isStopping={isStopping}
        isConnected={phase !== 'reconnecting'}
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        isVisible={isDialogOpen}
        icon="stop-circle-outline"
        title="Stop charging?"
        message="This ends the session. To charge more, you’ll need to start again at the charger."
        confirmLabel="Stop now"
        cancelLabel="Keep charging"
        isDestructive
        onConfirm={confirmStop}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
