import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { AppText } from '../common/AppText';

export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText
        role="heading"
        variant="label"
        weight="semiBold"
        color="textSecondary"
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.xs },
  title: { marginBottom: -spacing.xs, paddingHorizontal: spacing.xs },
});
