import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { MessageState } from '../../components/common/MessageState';
import { Screen } from '../../components/layout/Screen';
import { selectLocationPermission } from '../../store/slices/locationSlice';
import { runAutoCharge } from '../../store/thunks/autoChargeThunks';
import { requestLocationPermission } from '../../store/thunks/locationThunks';

const NO_FIX_CONTENT = {
  title: 'Can’t find your location',
  message:
    'Check that location services are on, then try again. You can also pay at the charger.',
  buttonLabel: 'Retry',
  createThunk: runAutoCharge,
};

const NO_PERMISSION_CONTENT = {
  title: 'Where are you charging?',
  message:
    'Voltspan can’t tell which charger this is. Allow location to see the outlets nearby, or pay at the charger.',
  buttonLabel: 'Allow location',
  createThunk: requestLocationPermission,
};

export function LocationRequiredView({ header }) {
  const dispatch = useDispatch();
  const permission = useSelector(selectLocationPermission);
  const { title, message, buttonLabel, createThunk } =
    permission === 'granted' ? NO_FIX_CONTENT : NO_PERMISSION_CONTENT;

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={permission === 'blocked' ? 'Open settings' : buttonLabel}
          onPress={() => dispatch(createThunk())}
        />
      }
    >
      <MessageState
        icon="map-marker-question-outline"
        title={title}
        message={message}
      />
    </Screen>
  );
}
