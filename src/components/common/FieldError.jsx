import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function FieldError({ message, isCentered }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View
      accessible
      role="alert"
      style={[styles.error, isCentered && styles.centered]}
    >
      <Icon
        name="alert-circle-outline"
        size={17}
        color="error"
        style={styles.icon}
      />
      <AppText weight="medium" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6 },
  centered: { justifyContent: 'center' },
  icon: { marginTop: 2 },
  message: { flexShrink: 1 },
});
