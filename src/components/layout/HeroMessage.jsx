import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { IconTile } from '../common/IconTile';
import { MessageHeading } from '../common/MessageHeading';

/** A MessageState for use inside a Hero. */
export function HeroMessage({ icon, tone, title, message }) {
  const isShortScreen = useIsShortScreen();
  return (
    <View style={styles.message}>
      <IconTile
        icon={icon}
        tone={tone}
        size={isShortScreen ? 56 : 84}
        isRound
      />
      <MessageHeading title={title} message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
