import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { formatCount, joinDetails } from '../../utils/formatText';
import { AppText } from '../common/AppText';
import { LiveRegion } from '../common/LiveRegion';
import { Notice } from '../common/Notice';
import { ProgressBar } from '../common/ProgressBar';
import { StatusLine } from '../common/StatusLine';

const FAILURE_NOTICES = {
  notConnected: {
    tone: 'warning',
    icon: 'bluetooth-off',
    title: 'Adapter not connected',
    message:
      'Plug it in and keep your phone nearby. New sessions then download by themselves.',
  },
  interrupted: {
    tone: 'warning',
    title: 'Download interrupted',
    message:
      'Nothing is lost. Keep your phone near the adapter, and it continues where it stopped.',
  },
  entryFailed: {
    tone: 'warning',
    title: 'Some sessions didn’t download',
    message:
      'The adapter couldn’t send them. The others are saved. Tap Download log to try again.',
  },
  storageFailed: {
    tone: 'error',
    title: 'Couldn’t save to this phone',
    message:
      'Free up some space, then tap Download log. The sessions are still on the adapter.',
  },
};

function DownloadProgress({ entryIndex, entryCount, fraction }) {
  const label = `Downloading session ${entryIndex + 1} of ${entryCount}`;
  return (
    <View style={styles.progress}>
      <View style={styles.line}>
        <AppText variant="label" color="textSecondary" style={styles.text}>
          {label}
        </AppText>
        <AppText
          variant="label"
          weight="semiBold"
          color="textSecondary"
          isTabular
        >
          {Math.round(fraction * 100)}%
        </AppText>
      </View>
      <ProgressBar progress={fraction} label={label} />
    </View>
  );
}

function describeStatus({ status, storedCount }, isConnected) {
  if (!isConnected) {
    return {
      icon: 'bluetooth-off',
      detail: 'Connect the adapter to get new sessions',
    };
  }
  if (status !== 'upToDate') {
    return { icon: 'sync', detail: 'Checking for new sessions…' };
  }
  return {
    icon: 'check-circle-outline',
    iconColor: 'success',
    detail: joinDetails(
      'Up to date',
      storedCount > 0 && formatCount(storedCount, 'new session'),
    ),
  };
}

/** @param download The state of src/store/slices/logDownloadSlice.js. */
export function DownloadStatus({ download, isConnected }) {
  if (download.status === 'downloading') {
    return <DownloadProgress {...download.progress} />;
  }
  if (download.status in FAILURE_NOTICES) {
    return <Notice {...FAILURE_NOTICES[download.status]} />;
  }
  return (
    <LiveRegion style={styles.status}>
      <StatusLine
        color="textSecondary"
        {...describeStatus(download, isConnected)}
      />
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  status: { paddingTop: spacing.xs },
  progress: { gap: 6, paddingTop: spacing.xs, paddingHorizontal: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
