import { useDispatch } from 'react-redux';
import { Button } from '../../components/common/Button';
import { MessageState } from '../../components/common/MessageState';
import { SkeletonRows } from '../../components/common/SkeletonRows';
import { loadHistory } from '../../store/thunks/historyThunks';

/** What History and Map show until the stored sessions are loaded. */
export function HistoryLoadState({ status }) {
  const dispatch = useDispatch();
  if (status === 'loading') {
    return <SkeletonRows label="Loading your sessions" rowCount={5} />;
  }
  return (
    <MessageState
      icon="database-alert-outline"
      tone="error"
      title="Couldn’t open your sessions"
      message="Your phone’s storage didn’t respond. Nothing was deleted."
    >
      <Button label="Retry" onPress={() => dispatch(loadHistory())} />
    </MessageState>
  );
}
