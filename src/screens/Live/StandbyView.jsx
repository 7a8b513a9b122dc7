import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/layout/Screen';
import { HeroMessage } from '../../components/live/HeroMessage';
import { SetupSteps } from '../../components/live/SetupSteps';
import { StopWarning } from '../../components/live/StopWarning';
import { ROUTES } from '../../config/routeNames';
import { spacing } from '../../config/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useServices } from '../../hooks/useServices';
import { selectLastUnobservedSession } from '../../store/selectors/historySelectors';
import {
  selectMayBeCharging,
  selectSessionSummary,
  selectStopStatus,
} from '../../store/selectors/sessionSelectors';
import { ReportButton } from '../Reports/ReportButton';
import { LastSession } from './LastSession';
import { STANDBY_MESSAGES } from './phaseMessages';

/** Live without a connection, or with an idle adapter. */
export function StandbyView({ phase, header }) {
  const navigation = useNavigation();
  const { permissions } = useServices();
  const summary = useSelector(selectSessionSummary);
  const unobservedSession = useSelector(selectLastUnobservedSession);
  const nowMs = useCurrentTime();
  const mayBeCharging = useSelector(state => selectMayBeCharging(state, nowMs));
  const stopStatus = useSelector(selectStopStatus);
  const lastSession = unobservedSession ?? summary;
  const isAfterFault =
    lastSession?.state === 'fault' || lastSession?.endReason === 'fault';
  const isGuideVisible =
    !lastSession && (phase === 'idle' || phase === 'notConnected');

  const actions = {
    bluetoothUnauthorized: (
      <Button label="Open settings" onPress={permissions.openSystemSettings} />
    ),
    pinRequired: (
      <Button
        label="Enter PIN"
        onPress={() => navigation.navigate(ROUTES.adapterPin)}
      />
    ),
  };

  return (
    <Screen
      hero={
        <>
          {header}
          <HeroMessage {...STANDBY_MESSAGES[phase]} />
        </>
      }
      footer={actions[phase]}
    >
      <StopWarning stopStatus={stopStatus} />
      {mayBeCharging && (
        <Notice
          tone="warning"
          title="Your car may still be charging"
          message="The adapter stays in control. To stop now, use the charger’s stop button."
        />
      )}
      {phase === 'unsupportedAdapter' && (
        <Notice
          icon="lightbulb-on-outline"
          title="What to try"
          message="If your adapter was replaced, unpair it in Settings and connect the new one."
        />
      )}
      <AppText role="heading" variant="title" style={styles.heading}>
        {isGuideVisible ? 'How a charge starts' : 'Last session'}
      </AppText>
      {isGuideVisible ? (
        <SetupSteps />
      ) : (
        <LastSession summary={summary} unobservedSession={unobservedSession} />
      )}
      {isAfterFault && <ReportButton session={lastSession} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
});
