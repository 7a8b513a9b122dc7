import { listStopStatements } from '../../domain/history/stopReasons';
import { formatTimer } from '../../utils/formatTime';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { describeSender } from './describeSender';

// A faulty device can report a new combination of reasons in every frame.
const MAX_STATEMENT_COUNT = 8;

/** What the car, the adapter and the charger each said about the end. */
export function StopStatements({ messages }) {
  const statements = listStopStatements(messages).slice(0, MAX_STATEMENT_COUNT);
  return (
    <ListCard>
      {statements.length === 0 && (
        <ListRow
          icon="message-off-outline"
          iconTone="neutral"
          title="No reason was given"
          subtitle="The log holds no stop message from the car or the charger."
        />
      )}
      {statements.map(({ message, title, description }) => (
        <ListRow
          key={message.index}
          accessible
          icon={describeSender(message.sender).icon}
          title={title}
          subtitle={description}
          trailing={
            <AppText
              variant="label"
              color="textSecondary"
              isTabular
              maxFontSizeMultiplier={1.3}
            >
              {formatTimer(message.t)}
            </AppText>
          }
        />
      ))}
    </ListCard>
  );
}
