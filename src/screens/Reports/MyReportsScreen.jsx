import { useDispatch, useSelector } from 'react-redux';
import { LoadFailureState } from '../../components/common/LoadFailureState';
import { MessageState } from '../../components/common/MessageState';
import { SkeletonRows } from '../../components/common/SkeletonRows';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ReportRow } from '../../components/reports/ReportRow';
import { STORAGE_UNREADABLE_MESSAGE } from '../../config/commonTexts';
import { ROUTES } from '../../config/routeNames';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { selectReports } from '../../store/selectors/uploadSelectors';
import { selectIsSignedIn } from '../../store/slices/accountSlice';
import { selectUploadsLoadStatus } from '../../store/slices/uploadsSlice';
import { retryReport } from '../../store/thunks/reportThunks';
import { loadUploads } from '../../store/thunks/uploadThunks';
import { OfflineNotice } from '../Account/OfflineNotice';
import { SignInPrompt } from '../Account/SignInPrompt';

const TITLE = 'My reports';

function EmptyState() {
  const dispatch = useDispatch();
  const loadStatus = useSelector(selectUploadsLoadStatus);

  if (loadStatus === 'loading') {
    return <SkeletonRows label="Loading your reports" />;
  }
  if (loadStatus === 'failed') {
    return (
      <LoadFailureState
        title="Couldn’t open your reports"
        message={STORAGE_UNREADABLE_MESSAGE}
        onRetry={() => dispatch(loadUploads())}
      />
    );
  }
  return (
    <MessageState
      icon="message-alert-outline"
      title="No reports yet"
      message="If a charge goes wrong, open it in History and tap Report a problem. Reports from this phone show here."
    />
  );
}

export function MyReportsScreen({ navigation }) {
  const dispatch = useDispatch();
  const nowMs = useCurrentTime();
  const isSignedIn = useSelector(selectIsSignedIn);
  const reports = useSelector(selectReports);
  const header = <ScreenHeader title={TITLE} onBack={navigation.goBack} />;

  if (!isSignedIn) {
    return (
      <SignInPrompt
        screenTitle={TITLE}
        icon="message-alert-outline"
        title="Sign in to see your reports"
        message="Reports belong to your account. Any that are still queued are sent once you sign in."
      />
    );
  }
  if (reports.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState />
      </Screen>
    );
  }

  function renderReport({ item: report }) {
    return (
      <ReportRow
        report={report}
        nowMs={nowMs}
        onOpen={() =>
          navigation.navigate(ROUTES.problemReport, { reportId: report.id })
        }
        onRetry={() => dispatch(retryReport(report.id))}
      />
    );
  }

  return (
    <Screen header={header} list={{ data: reports, renderItem: renderReport }}>
      {reports.some(report => report.status === 'queued') && (
        <OfflineNotice message="Queued reports are sent when you’re back online." />
      )}
    </Screen>
  );
}
