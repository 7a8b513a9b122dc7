import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  pairingClosed,
  scanRetried,
  selectHasBluetoothPermission,
  selectPairingStep,
} from '../../store/slices/pairingSlice';
import { selectIsForeground } from '../../store/slices/phoneSlice';
import {
  checkBluetoothPermission,
  observeBluetoothState,
  startScan,
} from '../../store/thunks/pairingThunks';

/** Scans while the screen is visible and nothing prevents it. Returns the step. */
export function useAdapterScan() {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  const hasPermission = useSelector(selectHasBluetoothPermission);
  const step = useSelector(selectPairingStep);
  const shouldScan = step === 'scanning' && isFocused && isForeground;

  // The driver may be returning from the system settings.
  useEffect(() => {
    if (isForeground) {
      dispatch(checkBluetoothPermission());
      dispatch(scanRetried());
    }
  }, [dispatch, isForeground]);

  useEffect(
    () => (hasPermission ? dispatch(observeBluetoothState()) : undefined),
    [dispatch, hasPermission],
  );

  useEffect(
    () => (shouldScan ? dispatch(startScan()) : undefined),
    [dispatch, shouldScan],
  );

  useEffect(() => () => dispatch(pairingClosed()), [dispatch]);

  return step;
}
