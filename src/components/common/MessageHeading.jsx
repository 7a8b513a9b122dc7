import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { AppText } from './AppText';
import { LiveRegion } from './LiveRegion';

/** The centered title and sentence that say what a screen is about. */
export function MessageHeading({ title, message }) {
  return (
    <LiveRegion style={styles.heading}>
      <AppText role="heading" variant="headline" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignSelf: 'center',
    gap: spacing.sm,
    maxWidth: 326,
    paddingHorizontal: spacing.sm,
  },
});
