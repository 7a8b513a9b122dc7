import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/common/Button';
import { ROUTES } from '../../config/routeNames';
import { prepareReport } from '../../store/thunks/reportThunks';

/** @param session A StoredSession or a live summary. */
export function ReportButton({ session }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  async function openReportForm() {
    const params = await dispatch(prepareReport(session));
    navigation.navigate(ROUTES.problemReport, params);
  }

  return (
    <Button
      label="Report a problem"
      icon="message-alert-outline"
      variant="outline"
      onPress={openReportForm}
    />
  );
}
