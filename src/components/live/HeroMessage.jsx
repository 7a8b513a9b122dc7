import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';

/** Replaces the charge ring while there is no charge to show. */
export function HeroMessage({ icon, tone, title, description }) {
  const isShortScreen = useIsShortScreen();
  return (
    <View style={styles.message}>
      <IconTile
        icon={icon}
        tone={tone}
        size={isShortScreen ? 56 : 84}
        isRound
      />
      <AppText
        role="heading"
        variant="headline"
        isCentered
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.description}>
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
  description: { maxWidth: 310 },
});
