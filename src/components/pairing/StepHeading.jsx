import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { AppText } from '../common/AppText';
import { LiveRegion } from '../common/LiveRegion';

export function StepHeading({ title, message }) {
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
  heading: { alignSelf: 'center', gap: spacing.sm, maxWidth: 310 },
});
