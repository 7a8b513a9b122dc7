import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { KeyValueRow } from '../../components/common/KeyValueRow';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { SwitchRow } from '../../components/common/SwitchRow';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Section } from '../../components/layout/Section';
import { DiagnosticsFacts } from '../../components/reports/DiagnosticsFacts';
import { STORAGE_FULL_MESSAGE } from '../../config/commonTexts';
import { ROUTES } from '../../config/routeNames';
import { selectUploadCounts } from '../../store/selectors/uploadSelectors';
import { selectIsSignedIn } from '../../store/slices/accountSlice';
import { selectPreferences } from '../../store/slices/preferencesSlice';
import { setDiagnosticsOptIn } from '../../store/thunks/diagnosticsThunks';
import { formatCount } from '../../utils/formatText';

function DiagnosticsSection({ onSignIn }) {
  const dispatch = useDispatch();
  const isSignedIn = useSelector(selectIsSignedIn);
  const { diagnosticsOptIn } = useSelector(selectPreferences);
  const { sent, queued } = useSelector(selectUploadCounts).diagnostics;
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  async function saveOptIn(isOptedIn) {
    setHasSaveFailed(!(await dispatch(setDiagnosticsOptIn(isOptedIn))));
  }

  return (
    <Section title="Diagnostics program">
      <ListCard>
        <SwitchRow
          icon="chart-timeline-variant"
          title="Share diagnostics"
          subtitle={
            diagnosticsOptIn
              ? 'On. Thanks for helping.'
              : 'Off. No logs are shared.'
          }
          value={diagnosticsOptIn}
          onValueChange={saveOptIn}
        />
        {sent > 0 && (
          <KeyValueRow
            label="Shared so far"
            value={formatCount(sent, 'session')}
          />
        )}
        {queued > 0 && (
          <KeyValueRow
            label="Waiting to be sent"
            value={formatCount(queued, 'session')}
          />
        )}
      </ListCard>
      {hasSaveFailed && (
        <Notice
          tone="error"
          title="Couldn’t save your choice"
          message={STORAGE_FULL_MESSAGE}
        />
      )}
      {diagnosticsOptIn && !isSignedIn && (
        <Notice
          icon="account-outline"
          title="Nothing is sent until you sign in"
          message="New sessions wait on this phone."
        >
          <Button label="Sign in" isCompact onPress={onSignIn} />
        </Notice>
      )}
      <DiagnosticsFacts />
    </Section>
  );
}

export function PrivacyScreen({ navigation }) {
  return (
    <Screen
      header={<ScreenHeader title="Privacy" onBack={navigation.goBack} />}
    >
      <DiagnosticsSection onSignIn={() => navigation.navigate(ROUTES.signIn)} />
      <Section title="Whatever you choose">
        <ListCard>
          <ListRow
            icon="eye-off-outline"
            title="No ads, no tracking"
            subtitle="The app has no third-party analytics."
          />
          <ListRow
            icon="cellphone-lock"
            title="Your history lives on this phone"
            subtitle="Session logs reach us only through a report you send, or diagnostics."
          />
          <ListRow
            icon="trash-can-outline"
            title="Yours to delete"
            subtitle="Deleting your account removes your reports and diagnostics from our server."
          />
        </ListCard>
      </Section>
    </Screen>
  );
}
