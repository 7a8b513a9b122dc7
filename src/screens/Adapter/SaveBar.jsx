import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { ROUTES } from '../../config/routeNames';
import { spacing } from '../../config/theme';
import {
  editsDiscarded,
  selectSettingsSaveStatus,
} from '../../store/slices/adapterSettingsSlice';
import { selectConnectionStatus } from '../../store/slices/connectionSlice';
import { saveAdapterSettings } from '../../store/thunks/adapterSettingsThunks';
import { SaveNotice } from './SaveNotice';

export function SaveBar() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const connectionStatus = useSelector(selectConnectionStatus);
  const saveStatus = useSelector(selectSettingsSaveStatus);
  const isSaving = saveStatus === 'saving';

  if (saveStatus === 'saved') {
    return <SaveNotice />;
  }
  return (
    <>
      <SaveNotice />
      <View style={styles.buttons}>
        <Button
          label="Discard"
          variant="outline"
          isDisabled={isSaving}
          onPress={() => dispatch(editsDiscarded())}
          style={styles.secondaryButton}
        />
        {connectionStatus === 'pinRequired' ? (
          <Button
            label="Enter PIN"
            onPress={() => navigation.navigate(ROUTES.adapterPin)}
            style={styles.primaryButton}
          />
        ) : (
          <Button
            label={isSaving ? 'Saving…' : 'Save to adapter'}
            isLoading={isSaving}
            isDisabled={connectionStatus !== 'connected'}
            onPress={() => dispatch(saveAdapterSettings())}
            style={styles.primaryButton}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.md },
  secondaryButton: { flexGrow: 1, paddingHorizontal: spacing.lg },
  primaryButton: { flexGrow: 3, paddingHorizontal: spacing.lg },
});
