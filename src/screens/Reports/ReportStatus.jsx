import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { DoubleTapBlocker } from '../../components/common/DoubleTapBlocker';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Section } from '../../components/layout/Section';
import { HeroMessage } from '../../components/layout/HeroMessage';
import { AttachedSession } from '../../components/reports/AttachedSession';
import { PROGRESS_MESSAGES, REJECTED_MESSAGE } from '../../config/reportTexts';
import { ROUTES } from '../../config/routeNames';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { selectReportProgress } from '../../store/selectors/uploadSelectors';
import { selectIsSignedIn } from '../../store/slices/accountSlice';
import { retryReport } from '../../store/thunks/reportThunks';
import { joinDetails } from '../../utils/formatText';
import { formatDateTime } from '../../utils/formatTime';
import { useAttachedSession } from './useAttachedSession';

function describeProgress(progress, { lastError }) {
  return lastError?.kind === 'rejected'
    ? { ...PROGRESS_MESSAGES.failed, message: REJECTED_MESSAGE }
    : PROGRESS_MESSAGES[progress];
}

function ReportAction({ report }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isSignedIn = useSelector(selectIsSignedIn);

  if (report.status === 'failed') {
    return (
      <Button label="Retry" onPress={() => dispatch(retryReport(report.id))} />
    );
  }
  if (report.status === 'queued' && !isSignedIn) {
    return (
      <Button
        label="Sign in"
        onPress={() => navigation.navigate(ROUTES.signIn)}
      />
    );
  }
  return <Button label="Done" onPress={navigation.goBack} />;
}

export function ReportStatus({ report, onDelete }) {
  const navigation = useNavigation();
  const nowMs = useCurrentTime();
  const progress = useSelector(state => selectReportProgress(state, report));
  const attachment = useAttachedSession(report.sessionSnapshot);
  const message = describeProgress(progress, report);
  const isSent = progress === 'sent';
  const sentLogState = report.hasLog ? 'included' : 'omitted';
  useAnnouncement(message.title);

  const deleteButton = !isSent && progress !== 'sending' && (
    <IconButton
      icon="trash-can-outline"
      label="Delete report"
      onPress={onDelete}
      style={styles.deleteButton}
    />
  );

  return (
    <Screen
      hero={
        <>
          <ScreenHeader
            title="Your report"
            onBack={navigation.goBack}
            trailing={deleteButton}
          />
          <HeroMessage {...message} />
        </>
      }
      footer={
        <>
          <ReportAction report={report} />
          <DoubleTapBlocker />
        </>
      }
    >
      <Card>
        <AppText selectable>{report.description}</AppText>
        <AppText variant="label" color="textSecondary">
          {joinDetails(
            formatDateTime(report.createdAt, nowMs),
            report.contactBack && 'You asked for a reply by email',
          )}
        </AppText>
      </Card>
      <Section title="Attached">
        <AttachedSession
          {...attachment}
          logState={isSent ? sentLogState : attachment.logState}
        />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  deleteButton: { marginRight: -10 },
});
