import { useDispatch, useSelector } from 'react-redux';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import {
  selectIsImageCached,
  selectIsUpdateRunning,
  selectUpdate,
} from '../../store/slices/firmwareSlice';
import { selectIsOnline } from '../../store/slices/phoneSlice';
import { requestUpdate } from '../../store/thunks/firmwareThunks';

const CACHED_ROW = {
  icon: 'check',
  iconTone: 'success',
  title: 'Saved on this phone',
  subtitle: 'Installing it needs no internet',
};

/** Offers the download alone, for a driver who will install without a signal. */
export function DownloadCard({ sizeBytes }) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const isImageCached = useSelector(selectIsImageCached);
  const isDownloading = useSelector(selectIsUpdateRunning);
  const update = useSelector(selectUpdate);
  const sizeText = `${Math.ceil(sizeBytes / 1024)} KB`;

  function getRowProps() {
    if (isImageCached) {
      return CACHED_ROW;
    }
    if (isDownloading) {
      return {
        icon: 'progress-download',
        title: 'Downloading…',
        subtitle: `${Math.round(update.stepProgress * 100)}% of ${sizeText}`,
      };
    }
    return {
      icon: 'download',
      title: 'Download for later',
      subtitle: `${sizeText} · Then it installs offline`,
      trailing: null,
      onPress: () => dispatch(requestUpdate({ isDownloadOnly: true })),
    };
  }

  if (!isOnline && !isImageCached) {
    return null;
  }
  return (
    <ListCard>
      <ListRow {...getRowProps()} />
    </ListCard>
  );
}
