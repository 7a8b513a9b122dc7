import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { DiscIllustration } from './DiscIllustration';
import { LiveRegion } from './LiveRegion';
import { MessageHeading } from './MessageHeading';

/** An empty, error or success state, centered in the free space. `children` are its actions. */
export function MessageState({ icon, tone, title, message, children }) {
  return (
    <View style={styles.state}>
      <DiscIllustration icon={icon} tone={tone} />
      <LiveRegion style={styles.heading}>
        <MessageHeading title={title} message={message} />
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
  heading: { alignSelf: 'stretch' },
  actions: { alignSelf: 'stretch', gap: spacing.md },
});
