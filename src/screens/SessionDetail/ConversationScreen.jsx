import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { SkeletonRows } from '../../components/common/SkeletonRows';
import { EndExplanation } from '../../components/history/EndExplanation';
import { MissingLogNotice } from '../../components/history/MissingLogNotice';
import { SessionTimeline } from '../../components/history/SessionTimeline';
import { StopStatements } from '../../components/history/StopStatements';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Section } from '../../components/layout/Section';
import { ROUTES } from '../../config/routeNames';
import { useSessionLog } from '../../hooks/useSessionLog';
import { useStoredSession } from '../../hooks/useStoredSession';
import { readConversation } from '../../store/thunks/sessionLogThunks';
import { formatCount } from '../../utils/formatText';

export function ConversationScreen({ navigation, route }) {
  const { sessionKey } = route.params;
  const { session } = useStoredSession(sessionKey);
  const { status, log } = useSessionLog(session, readConversation);

  return (
    <Screen
      header={
        <ScreenHeader
          title="Charger–car conversation"
          onBack={navigation.goBack}
        />
      }
    >
      <EndExplanation session={session} />
      {status === 'loading' && <SkeletonRows label="Reading the log" />}
      {status === 'missing' && <MissingLogNotice />}
      {status === 'loaded' && (
        <>
          <Section title="Step by step">
            <SessionTimeline session={session} statuses={log.statuses} />
          </Section>
          <Section title="What each side said at the end">
            <StopStatements messages={log.messages} />
          </Section>
          {log.messages.length > 0 && (
            <ListCard>
              <ListRow
                icon="code-brackets"
                title="Raw messages"
                subtitle={formatCount(log.messages.length, 'message')}
                onPress={() =>
                  navigation.navigate(ROUTES.rawMessages, { sessionKey })
                }
              />
            </ListCard>
          )}
        </>
      )}
    </Screen>
  );
}
