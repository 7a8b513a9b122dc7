import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { AppText } from '../common/AppText';

export function StepHeading({ title, message }) {
  return (
    <View aria-live="polite" style={styles.heading}>
      <AppText role="heading" variant="headline" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignSelf: 'center', gap: spacing.sm, maxWidth: 310 },
});
