import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Badge } from '../../components/common/Badge';
import { ListRow } from '../../components/common/ListRow';
import { ROUTES } from '../../config/routeNames';
import { selectUploadCounts } from '../../store/selectors/uploadSelectors';
import { joinDetails } from '../../utils/formatText';

function describeUnsentReports({ failed, queued }) {
  if (failed > 0) {
    return { label: `${failed} failed`, tone: 'error' };
  }
  return queued > 0 ? { label: `${queued} queued`, tone: 'warning' } : null;
}

/** The row in Settings. Its badge counts the reports that are not sent. */
export function MyReportsRow() {
  const navigation = useNavigation();
  const badge = describeUnsentReports(useSelector(selectUploadCounts).report);
  return (
    <ListRow
      icon="message-alert-outline"
      title="My reports"
      subtitle="Problems you reported"
      aria-label={joinDetails('My reports', badge?.label)}
      badge={badge && <Badge {...badge} />}
      onPress={() => navigation.navigate(ROUTES.myReports)}
    />
  );
}
