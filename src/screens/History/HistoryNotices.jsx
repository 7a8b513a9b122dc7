import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { DownloadStatus } from '../../components/history/DownloadStatus';
import { selectIsPaired } from '../../store/slices/adapterSlice';
import { selectIsConnected } from '../../store/slices/connectionSlice';
import { selectUnreadableCount } from '../../store/slices/historySlice';
import {
  lostEntriesAcknowledged,
  selectLogDownload,
} from '../../store/slices/logDownloadSlice';
import { formatCount } from '../../utils/formatText';

/** Selects the download state itself, so that progress does not render the list. */
export function HistoryNotices() {
  const dispatch = useDispatch();
  const download = useSelector(selectLogDownload);
  const isPaired = useSelector(selectIsPaired);
  const isConnected = useSelector(selectIsConnected);
  const unreadableCount = useSelector(selectUnreadableCount);

  return (
    <>
      {isPaired && (
        <DownloadStatus download={download} isConnected={isConnected} />
      )}
      {download.hasLostEntries && (
        <Notice
          title="Some sessions were overwritten"
          message="The adapter keeps only its newest sessions. Connect your phone now and then to save them all."
        >
          <Button
            label="Got it"
            isCompact
            onPress={() => dispatch(lostEntriesAcknowledged())}
          />
        </Notice>
      )}
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(unreadableCount, 'saved session')} can’t be read`}
          message="Your other sessions aren’t affected."
        />
      )}
    </>
  );
}
