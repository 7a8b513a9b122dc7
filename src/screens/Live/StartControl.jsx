import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { selectStartStatus } from '../../store/selectors/sessionSelectors';
import { startCharging } from '../../store/thunks/sessionThunks';

export function StartControl({ sessionNumber }) {
  const dispatch = useDispatch();
  const startStatus = useSelector(selectStartStatus);
  const hasFailed = startStatus === 'failed' || startStatus === 'notConnected';

  return (
    <>
      {hasFailed && (
        <Notice
          tone="error"
          title="Couldn’t confirm the start"
          message="Keep your phone near the adapter and try again."
        />
      )}
      <Button
        label="Start charging"
        icon="lightning-bolt"
        isLoading={startStatus === 'pending'}
        onPress={() => dispatch(startCharging({ sessionNumber }))}
      />
    </>
  );
}
