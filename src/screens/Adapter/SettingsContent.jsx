import { useDispatch, useSelector } from 'react-redux';
import { SettingsForm } from '../../components/adapter/SettingsForm';
import { LoadFailureState } from '../../components/common/LoadFailureState';
import { SkeletonRows } from '../../components/common/SkeletonRows';
import { hasChanges, mergeSettings } from '../../domain/adapterSettings';
import {
  selectAdapterSettings,
  selectSettingsEdits,
  selectSettingsReadStatus,
  selectSettingsSaveStatus,
  settingsEdited,
} from '../../store/slices/adapterSettingsSlice';
import { selectPairedAdapter } from '../../store/slices/adapterSlice';
import { selectIsConnected } from '../../store/slices/connectionSlice';
import { readAdapterSettings } from '../../store/thunks/adapterSettingsThunks';
import { NotConnectedState } from './NotConnectedState';

/** Shows the form when its values are current, or while it holds unsaved edits. */
export function SettingsContent() {
  const dispatch = useDispatch();
  const adapter = useSelector(selectPairedAdapter);
  const isConnected = useSelector(selectIsConnected);
  const settings = useSelector(selectAdapterSettings);
  const edits = useSelector(selectSettingsEdits);
  const readStatus = useSelector(selectSettingsReadStatus);
  const saveStatus = useSelector(selectSettingsSaveStatus);

  if (hasChanges(edits) || (isConnected && readStatus === 'loaded')) {
    return (
      <SettingsForm
        settings={mergeSettings(settings, edits)}
        maxPowerKw={adapter.maxPowerKw}
        isDisabled={saveStatus === 'saving'}
        onChange={changes => dispatch(settingsEdited(changes))}
      />
    );
  }
  if (!isConnected) {
    return <NotConnectedState />;
  }
  if (readStatus === 'loading') {
    return <SkeletonRows label="Reading the adapter’s settings" rowCount={4} />;
  }
  return (
    <LoadFailureState
      title="Couldn’t read the settings"
      message="The adapter didn’t answer. Move closer and try again."
      onRetry={() => dispatch(readAdapterSettings())}
    />
  );
}
