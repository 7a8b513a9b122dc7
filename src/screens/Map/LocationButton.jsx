import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { selectLocationPermission } from '../../store/slices/locationSlice';
import { requestLocationPermission } from '../../store/thunks/locationThunks';

export const LOCATION_REASON =
  'Voltspan uses your location once per charge, to show where you charged.';

/** Asks for the location permission. Show LOCATION_REASON beside it. */
export function LocationButton({ isCompact }) {
  const dispatch = useDispatch();
  const isBlocked = useSelector(selectLocationPermission) === 'blocked';
  return (
    <Button
      label={isBlocked ? 'Open settings' : 'Allow location'}
      isCompact={isCompact}
      onPress={() => dispatch(requestLocationPermission())}
    />
  );
}
