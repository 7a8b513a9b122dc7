import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** The logo and the app's name, for use inside a Hero. */
export function Wordmark() {
  return (
    <View style={styles.wordmark}>
      <Icon name="lightning-bolt-circle" size={28} color="accent" />
      <AppText variant="title" maxFontSizeMultiplier={1.5} style={styles.name}>
        Voltspan
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { fontSize: 20, lineHeight: 26 },
});
