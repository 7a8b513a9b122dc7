import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

const FACTS = [
  {
    icon: 'file-document-outline',
    title: 'What is sent',
    text: 'Each session’s log: charger ID, car VIN, charging values, time and place, and adapter serial. It’s linked to your account.',
  },
  {
    icon: 'wrench-outline',
    title: 'What it’s for',
    text: 'Only to check which cars and chargers work together, fix faults and improve the adapter.',
  },
  {
    icon: 'shield-check-outline',
    title: 'You stay in control',
    text: 'Earlier sessions are never sent. You can leave any time in Settings > Privacy.',
  },
];

/** The terms of the diagnostics program, the same in the prompt and in Settings. */
export function DiagnosticsFacts() {
  return (
    <Card style={styles.card}>
      {FACTS.map(({ icon, title, text }) => (
        <View key={title} accessible style={styles.fact}>
          <Icon name={icon} color="primary" />
          <View style={styles.text}>
            <AppText weight="semiBold">{title}</AppText>
            <AppText variant="label" color="textSecondary">
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  fact: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
