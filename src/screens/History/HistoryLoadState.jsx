import { useDispatch } from 'react-redux';
import { LoadFailureState } from '../../components/common/LoadFailureState';
import { SkeletonRows } from '../../components/common/SkeletonRows';
import { STORAGE_UNREADABLE_MESSAGE } from '../../config/commonTexts';
import { loadHistory } from '../../store/thunks/historyThunks';

/** What History and Map show until the stored sessions are loaded. */
export function HistoryLoadState({ status }) {
  const dispatch = useDispatch();
  if (status === 'loading') {
    return <SkeletonRows label="Loading your sessions" rowCount={5} />;
  }
  return (
    <LoadFailureState
      title="Couldn’t open your sessions"
      message={STORAGE_UNREADABLE_MESSAGE}
      onRetry={() => dispatch(loadHistory())}
    />
  );
}
