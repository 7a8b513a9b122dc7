import { useSelector } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { Notice } from '../../components/common/Notice';
import { hasChanges } from '../../domain/adapterSettings';
import {
  selectAdapterSettings,
  selectSettingsEdits,
  selectSettingsSaveStatus,
  selectWasLimitClamped,
  selectWrittenChanges,
} from '../../store/slices/adapterSettingsSlice';
import { selectIsConnected } from '../../store/slices/connectionSlice';
import { formatWholePower } from '../../utils/formatReadings';

function describeWhenApplied({ powerLimitKw, ...otherChanges }) {
  if (powerLimitKw === undefined) {
    return 'Applies from the next session.';
  }
  return hasChanges(otherChanges)
    ? 'The limit applies at once, the rest from the next session.'
    : 'The power limit applies at once.';
}

function SavedNotice() {
  const { powerLimitKw } = useSelector(selectAdapterSettings);
  const wasLimitClamped = useSelector(selectWasLimitClamped);
  const timing = describeWhenApplied(useSelector(selectWrittenChanges));

  if (wasLimitClamped) {
    return (
      <Notice
        tone="warning"
        title={`Saved, limited to ${formatWholePower(powerLimitKw)}`}
        message={`The adapter can’t go higher. ${timing}`}
      />
    );
  }
  return (
    <Notice tone="success" title="Saved to the adapter" message={timing} />
  );
}

export function SaveNotice() {
  const isConnected = useSelector(selectIsConnected);
  const edits = useSelector(selectSettingsEdits);
  const saveStatus = useSelector(selectSettingsSaveStatus);
  const advice = isConnected
    ? 'Your changes are still here. Try again.'
    : 'Your changes are still here. Save them once the adapter reconnects.';

  if (saveStatus === 'saved') {
    return <SavedNotice />;
  }
  if (saveStatus === 'failed') {
    return (
      <Notice tone="error" title="Couldn’t confirm the save" message={advice} />
    );
  }
  if (!isConnected) {
    return <Notice tone="warning" icon="bluetooth-off" message={advice} />;
  }
  return (
    <AppText variant="label" color="textSecondary" isCentered>
      {describeWhenApplied(edits)}
    </AppText>
  );
}
