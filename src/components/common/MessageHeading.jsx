import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { AppText } from './AppText';

/** The centered title and sentence that say what a screen or a dialog is about. */
export function MessageHeading({ title, message }) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="headline" isCentered>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textSecondary" isCentered style={styles.message}>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignSelf: 'stretch',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  message: { alignSelf: 'center', maxWidth: 310 },
});
