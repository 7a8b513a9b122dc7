import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import {
  describeReasons,
  isStopMessage,
} from '../../domain/history/stopReasons';
import { useAppTheme } from '../../hooks/useAppTheme';
import { joinDetails } from '../../utils/formatText';
import { formatTimer } from '../../utils/formatTime';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { describeSender } from './describeSender';

/** "18:05.250". */
function formatTimestamp(t) {
  return `${formatTimer(t)}.${String(t % 1000).padStart(3, '0')}`;
}

/** @param message A LogMessage of src/protocol/messageLog.js. */
export const MessageRow = memo(function MessageRow({ message }) {
  const { colors } = useAppTheme();
  const sender = describeSender(message.sender);
  const content = [...message.values, describeReasons(message.reasons)]
    .filter(Boolean)
    .join('\n');

  return (
    <View accessible style={[styles.row, { borderColor: colors.divider }]}>
      <IconTile
        icon={sender.icon}
        tone={isStopMessage(message) ? 'warning' : 'info'}
        size={36}
      />
      <View style={styles.text}>
        <View style={styles.heading}>
          <AppText weight="semiBold" style={styles.title}>
            {sender.name}: {message.title}
          </AppText>
          <AppText variant="caption" color="textSecondary" isTabular>
            {formatTimestamp(message.t)}
          </AppText>
        </View>
        {Boolean(content) && <AppText variant="label">{content}</AppText>}
        <AppText variant="caption" color="textSecondary" isTabular selectable>
          {joinDetails(message.name, message.rawText)}
        </AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingVertical: 10,
    borderBottomWidth: 1,
  },
  text: { flex: 1, gap: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { maxWidth: '100%' },
});
