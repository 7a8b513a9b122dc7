import { useEffect, useState } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../../config/theme';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAnimatedTarget } from '../../hooks/useAnimatedTarget';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

const ENTRANCE_OFFSET = 48;

function DialogOverlay({
  title,
  message,
  icon,
  tone,
  actions,
  onDismiss,
  children,
}) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [offset, setOffset] = useState(ENTRANCE_OFFSET);
  const translateY = useAnimatedTarget(offset);
  useEffect(() => setOffset(0), []);
  useAndroidBack(onDismiss);
  useAnnouncement(title);

  return (
    <KeyboardAvoidingView
      role="dialog"
      aria-modal
      aria-label={title}
      behavior="padding"
      onAccessibilityEscape={onDismiss}
      style={[styles.overlay, { backgroundColor: colors.backdrop }]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onDismiss()}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        style={[
          styles.panel,
          {
            marginTop: insets.top + spacing.md,
            marginBottom: Math.max(insets.bottom, spacing.md),
            backgroundColor: colors.raisedCard,
            transform: [{ translateY }],
          },
        ]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={styles.summary}>
            {icon && <IconTile icon={icon} tone={tone} size={56} isRound />}
            <AppText role="heading" variant="headline" isCentered>
              {title}
            </AppText>
            {Boolean(message) && (
              <AppText color="textSecondary" isCentered>
                {message}
              </AppText>
            )}
          </View>
          {children}
          <View style={styles.actions}>{actions}</View>
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/**
 * A modal panel at the bottom of the screen, within reach of one thumb. The
 * backdrop and Android's Back call `onDismiss`.
 */
export function Dialog({ isVisible, ...overlayProps }) {
  if (!isVisible) {
    return null;
  }
  return (
    <Portal>
      <DialogOverlay {...overlayProps} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    overflow: 'hidden',
    borderRadius: radii.hero,
  },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xl },
  summary: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  actions: { gap: 10, marginTop: spacing.xs },
});
