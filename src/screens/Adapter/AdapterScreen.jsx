import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ConnectionBadge } from '../../components/adapter/ConnectionBadge';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import {
  saveResultDismissed,
  selectHasUnsavedSettings,
  selectSettingsSaveStatus,
} from '../../store/slices/adapterSettingsSlice';
import { selectIsConnected } from '../../store/slices/connectionSlice';
import { LeaveDialog } from './LeaveDialog';
import { MaintenanceCard } from './MaintenanceCard';
import { SaveBar } from './SaveBar';
import { SettingsContent } from './SettingsContent';

export function AdapterScreen() {
  const dispatch = useDispatch();
  const isConnected = useSelector(selectIsConnected);
  const hasUnsavedSettings = useSelector(selectHasUnsavedSettings);
  const saveStatus = useSelector(selectSettingsSaveStatus);

  useFocusEffect(
    useCallback(() => () => dispatch(saveResultDismissed()), [dispatch]),
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title="Adapter"
          isLarge
          trailing={<ConnectionBadge isConnected={isConnected} />}
        />
      }
      footer={(hasUnsavedSettings || saveStatus !== 'idle') && <SaveBar />}
    >
      <SettingsContent />
      <MaintenanceCard />
      <LeaveDialog />
    </Screen>
  );
}
