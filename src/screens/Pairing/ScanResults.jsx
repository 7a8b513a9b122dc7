import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { SkeletonRows } from '../../components/common/SkeletonRows';
import { BluetoothActivity } from '../../components/pairing/BluetoothActivity';
import { ScanResultRow } from '../../components/pairing/ScanResultRow';
import { ROUTES } from '../../config/routeNames';
import { spacing } from '../../config/theme';
import {
  selectScanResults,
  selectUnsupportedDeviceIds,
} from '../../store/slices/pairingSlice';

const SEARCHING_HEADING = {
  title: 'Looking for your adapter',
  message: 'Plug it in and keep your phone nearby. This takes a few seconds.',
};

const FOUND_HEADING = {
  title: 'Choose your adapter',
  message: 'Match the serial number with the label on the adapter.',
};

export function ScanResults() {
  const navigation = useNavigation();
  const results = useSelector(selectScanResults);
  const unsupportedDeviceIds = useSelector(selectUnsupportedDeviceIds);
  const hasResults = results.length > 0;

  function openPinScreen({ deviceId, serial, name }) {
    navigation.navigate(ROUTES.adapterPin, { deviceId, serial, name });
  }

  return (
    <>
      <BluetoothActivity
        icon="bluetooth"
        {...(hasResults ? FOUND_HEADING : SEARCHING_HEADING)}
      />
      {results.map(result => (
        <ScanResultRow
          key={result.deviceId}
          result={result}
          isUnsupported={unsupportedDeviceIds.includes(result.deviceId)}
          onPress={() => openPinScreen(result)}
        />
      ))}
      {hasResults ? (
        <AppText
          variant="label"
          color="textSecondary"
          isCentered
          style={styles.status}
        >
          Still searching…
        </AppText>
      ) : (
        <SkeletonRows label="Searching" rowCount={1} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { marginTop: 'auto', paddingVertical: spacing.md },
});
