import { useMemo, useState } from 'react';
import { AppText } from '../../components/common/AppText';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { SkeletonRows } from '../../components/common/SkeletonRows';
import { MessageRow } from '../../components/history/MessageRow';
import { MissingLogNotice } from '../../components/history/MissingLogNotice';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useSessionLog } from '../../hooks/useSessionLog';
import { useStoredSession } from '../../hooks/useStoredSession';
import { readConversation } from '../../store/thunks/sessionLogThunks';

const FILTER_OPTIONS = [
  { value: 'distinct', label: 'Without repeats' },
  { value: 'all', label: 'All messages' },
];

function getMessageKey(message) {
  return String(message.index);
}

function renderMessage({ item }) {
  return <MessageRow message={item} />;
}

export function RawMessagesScreen({ navigation, route }) {
  const { session } = useStoredSession(route.params.sessionKey);
  const { status, log } = useSessionLog(session, readConversation);
  const [filter, setFilter] = useState('distinct');
  const messages = useMemo(
    () => log?.messages.filter(({ isRepeat }) => filter === 'all' || !isRepeat),
    [log, filter],
  );

  return (
    <Screen
      header={<ScreenHeader title="Raw messages" onBack={navigation.goBack} />}
      list={{
        data: messages,
        keyExtractor: getMessageKey,
        renderItem: renderMessage,
      }}
    >
      <AppText variant="label" color="textSecondary">
        The adapter translates: it speaks CCS with the charger and GB/T 27930
        with the car.
      </AppText>
      <SegmentedControl
        label="Messages to show"
        options={FILTER_OPTIONS}
        value={filter}
        onValueChange={setFilter}
      />
      {status === 'loading' && <SkeletonRows label="Reading the log" />}
      {status === 'missing' && <MissingLogNotice />}
    </Screen>
  );
}
