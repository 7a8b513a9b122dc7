import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { AppText } from './AppText';
import { DiscIllustration } from './DiscIllustration';
import { LiveRegion } from './LiveRegion';

/** An empty, error or success state, centered in the free space. `children` are its actions. */
export function MessageState({ icon, tone, title, message, children }) {
  return (
    <View style={styles.state}>
      <DiscIllustration icon={icon} tone={tone} />
      <LiveRegion style={styles.text}>
        <AppText role="heading" variant="headline" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </LiveRegion>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.lg,
  },
  text: {
    alignSelf: 'stretch',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  actions: { alignSelf: 'stretch', gap: spacing.md },
});
