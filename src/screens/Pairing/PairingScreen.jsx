import { useDispatch } from 'react-redux';
import { Button } from '../../components/common/Button';
import { MessageState } from '../../components/common/MessageState';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useServices } from '../../hooks/useServices';
import { scanRetried } from '../../store/slices/pairingSlice';
import { requestBluetoothPermission } from '../../store/thunks/pairingThunks';
import { ANDROID_PERMISSION_HINT, SCAN_MESSAGES } from './scanMessages';
import { ScanResults } from './ScanResults';
import { useAdapterScan } from './useAdapterScan';

const PERMISSION_STEPS = [
  'permissionRequest',
  'permissionRefused',
  'bluetoothUnauthorized',
];

const STEPS_WITHOUT_ACTIONS = [
  'checkingPermission',
  'scanning',
  'bluetoothOff',
  'bluetoothUnsupported',
];

function StepContent({ step }) {
  const { device } = useServices();
  if (step === 'checkingPermission') {
    return null;
  }
  if (step === 'scanning') {
    return <ScanResults />;
  }
  return (
    <MessageState {...(SCAN_MESSAGES[step] ?? SCAN_MESSAGES.scanFailed)}>
      {device.platform === 'android' && PERMISSION_STEPS.includes(step) && (
        <Notice message={ANDROID_PERMISSION_HINT} />
      )}
    </MessageState>
  );
}

function StepActions({ step }) {
  const dispatch = useDispatch();
  const { permissions } = useServices();
  const requestPermission = () => dispatch(requestBluetoothPermission());
  const settingsButton = (
    <Button label="Open settings" onPress={permissions.openSystemSettings} />
  );

  switch (step) {
    case 'permissionRequest':
      return <Button label="Continue" onPress={requestPermission} />;
    case 'permissionRefused':
      return (
        <>
          {settingsButton}
          <Button
            label="Ask me again"
            variant="outline"
            onPress={requestPermission}
          />
        </>
      );
    case 'bluetoothUnauthorized':
      return settingsButton;
    default:
      return <Button label="Retry" onPress={() => dispatch(scanRetried())} />;
  }
}

export function PairingScreen({ navigation }) {
  const step = useAdapterScan();
  return (
    <Screen
      header={
        <ScreenHeader title="Connect adapter" onBack={navigation.goBack} />
      }
      footer={
        !STEPS_WITHOUT_ACTIONS.includes(step) && <StepActions step={step} />
      }
    >
      <StepContent step={step} />
    </Screen>
  );
}
