import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { selectLocationPermission } from '../../store/slices/locationSlice';
import { selectPreferences } from '../../store/slices/preferencesSlice';
import { selectIsSimulated } from '../../store/slices/sessionSlice';
import { updatePreferences } from '../../store/thunks/preferencesThunks';
import { LOCATION_REASON, LocationButton } from '../Map/LocationButton';

function selectIsPromptVisible(state) {
  return (
    selectLocationPermission(state) === 'requestable' &&
    !selectPreferences(state).locationAsked &&
    !selectIsSimulated(state)
  );
}

/** Offers the location permission during a real session, until the driver answers. */
export function LocationPrompt() {
  const dispatch = useDispatch();
  if (!useSelector(selectIsPromptVisible)) {
    return null;
  }
  return (
    <Notice
      icon="map-marker-outline"
      title="Put this charger on your map?"
      message={LOCATION_REASON}
    >
      <LocationButton isCompact />
      <Button
        label="No thanks"
        variant="text"
        isCompact
        onPress={() => dispatch(updatePreferences({ locationAsked: true }))}
      />
    </Notice>
  );
}
