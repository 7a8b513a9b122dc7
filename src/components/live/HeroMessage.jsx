import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';

/** Replaces the charge ring while there is no charge to show. */
export function HeroMessage({ icon, tone, title, description }) {
  return (
    <View style={styles.message}>
      <IconTile icon={icon} tone={tone} size={84} isRound />
      <AppText
        role="heading"
        variant="headline"
        isCentered
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: { marginTop: spacing.sm },
});
