import {
  useIsFocused,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Dialog } from '../../components/common/Dialog';
import { ROUTES } from '../../config/routeNames';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import {
  editsDiscarded,
  selectHasUnsavedSettings,
  selectSettingsSaveStatus,
  selectShouldConfirmLeaving,
} from '../../store/slices/adapterSettingsSlice';
import { selectIsConnected } from '../../store/slices/connectionSlice';
import { saveAdapterSettings } from '../../store/thunks/adapterSettingsThunks';

/**
 * Opens while the route parameter `requestedTab` is set, and goes to that tab
 * once the edits are saved or discarded.
 */
export function LeaveDialog() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const requestedTab = useRoute().params?.requestedTab;
  const isFocused = useIsFocused();
  const isConnected = useSelector(selectIsConnected);
  const hasUnsavedSettings = useSelector(selectHasUnsavedSettings);
  const shouldConfirmLeaving = useSelector(selectShouldConfirmLeaving);
  const isSaving = useSelector(selectSettingsSaveStatus) === 'saving';

  useAndroidBack(
    isFocused && shouldConfirmLeaving && !requestedTab
      ? () => navigation.setParams({ requestedTab: ROUTES.live })
      : null,
  );

  useEffect(() => {
    if (requestedTab && !hasUnsavedSettings) {
      navigation.setParams({ requestedTab: undefined });
      navigation.navigate(requestedTab);
    }
  }, [hasUnsavedSettings, navigation, requestedTab]);

  function closeDialog() {
    navigation.setParams({ requestedTab: undefined });
  }

  async function saveEdits() {
    const isSaved = await dispatch(saveAdapterSettings());
    if (!isSaved) {
      closeDialog();
    }
  }

  return (
    <Dialog
      isVisible={isFocused && Boolean(requestedTab)}
      icon="tune-variant"
      title="Leave without saving?"
      message="Your changes aren’t on the adapter yet."
      onDismiss={closeDialog}
      actions={
        <>
          {isConnected && (
            <Button
              label="Save and leave"
              isLoading={isSaving}
              onPress={saveEdits}
            />
          )}
          <Button
            label="Discard and leave"
            variant="outline"
            isDisabled={isSaving}
            onPress={() => dispatch(editsDiscarded())}
          />
          <Button label="Keep editing" variant="text" onPress={closeDialog} />
        </>
      }
    />
  );
}
