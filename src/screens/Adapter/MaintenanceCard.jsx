import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { ROUTES } from '../../config/routeNames';
import { selectPinChangeStatus } from '../../store/slices/pinChangeSlice';
import { FirmwareRow } from '../Firmware/FirmwareRow';

// For a PIN change whose result the driver has not seen yet.
const PIN_CHANGE_SUBTITLES = {
  unconfirmed: 'Your last change isn’t confirmed yet',
  changed: 'Your new PIN is in use',
  notChanged: 'Your last change didn’t go through',
};

export function MaintenanceCard() {
  const navigation = useNavigation();
  const pinSubtitle = PIN_CHANGE_SUBTITLES[useSelector(selectPinChangeStatus)];

  return (
    <ListCard>
      <ListRow
        icon="form-textbox-password"
        title="Change PIN"
        subtitle={pinSubtitle}
        onPress={() => navigation.navigate(ROUTES.changePin)}
      />
      <FirmwareRow />
    </ListCard>
  );
}
