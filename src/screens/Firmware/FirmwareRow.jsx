import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Badge } from '../../components/common/Badge';
import { ListRow } from '../../components/common/ListRow';
import { ROUTES } from '../../config/routeNames';
import {
  selectFirmwareStatus,
  selectFirmwareVersion,
} from '../../store/selectors/firmwareSelectors';
import { selectRelease } from '../../store/slices/firmwareSlice';

const BADGES_BY_STATUS = {
  updating: { label: 'Updating…' },
  failed: { label: 'Update stopped', tone: 'error' },
  reverted: { label: 'Update failed', tone: 'error' },
  unconfirmed: { label: 'Not confirmed', tone: 'warning' },
  installed: { label: 'Updated', tone: 'success' },
};

export function FirmwareRow() {
  const navigation = useNavigation();
  const status = useSelector(selectFirmwareStatus);
  const release = useSelector(selectRelease);
  const version = useSelector(selectFirmwareVersion);
  const badgeProps =
    status === 'available'
      ? { label: `${release.version} available` }
      : BADGES_BY_STATUS[status];

  return (
    <ListRow
      icon="chip"
      title="Firmware"
      subtitle={`Version ${version}`}
      badge={badgeProps && <Badge {...badgeProps} />}
      onPress={() => navigation.navigate(ROUTES.firmware)}
    />
  );
}
