import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { formatCount, joinDetails } from '../../utils/formatHistory';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { LiveRegion } from '../common/LiveRegion';
import { Notice } from '../common/Notice';
import { ProgressBar } from '../common/ProgressBar';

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
      'Free up some storage, then tap Download log. The sessions are still on the adapter.',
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
      <ProgressBar progress={fraction} label={label} style={styles.bar} />
    </View>
  );
}

function describeStatus({ status, storedCount }, isConnected) {
  if (!isConnected) {
    return {
      icon: 'bluetooth-off',
      text: 'New sessions download when the adapter connects.',
    };
  }
  if (status !== 'upToDate') {
    return { icon: 'sync', text: 'Checking for new sessions…' };
  }
  return {
    icon: 'check-circle-outline',
    iconColor: 'success',
    text: joinDetails(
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
  const {
    icon,
    iconColor = 'textSecondary',
    text,
  } = describeStatus(download, isConnected);
  return (
    <LiveRegion style={styles.line}>
      <Icon name={icon} size={16} color={iconColor} />
      <AppText variant="label" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
  text: { flex: 1 },
  bar: { marginHorizontal: spacing.xs },
});
