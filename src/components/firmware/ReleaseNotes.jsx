import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

/** Shows `notes` as a list when it has several lines. */
export function ReleaseNotes({ notes }) {
  const lines = notes
    .split('\n')
    .map(line => line.trim().replace(/^[-*•]\s+/, ''))
    .filter(Boolean);

  return (
    <Card>
      <AppText role="heading" weight="semiBold">
        What’s new
      </AppText>
      {lines.map((line, index) => (
        <View key={index} style={styles.line}>
          {lines.length > 1 && (
            <AppText aria-hidden color="textSecondary">
              •
            </AppText>
          )}
          <AppText color="textSecondary" style={styles.text}>
            {line}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
