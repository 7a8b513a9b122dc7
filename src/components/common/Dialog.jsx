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
import { useDialogRegistration } from './DialogBackground';
import { DoubleTapBlocker } from './DoubleTapBlocker';
import { IconTile } from './IconTile';
import { MessageHeading } from './MessageHeading';

const ENTRANCE_OFFSET = 64;

function useEntranceTranslation() {
  const [offset, setOffset] = useState(ENTRANCE_OFFSET);
  useEffect(() => setOffset(0), []);
  // Without the clamp, the spring's overshoot opens a gap below the panel.
  const range = [0, ENTRANCE_OFFSET];
  return useAnimatedTarget(offset).interpolate({
    inputRange: range,
    outputRange: range,
    extrapolate: 'clamp',
  });
}

function DialogPanel({ title, message, icon, tone, actions, children }) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const translateY = useEntranceTranslation();
  const panelStyle = {
    marginTop: insets.top + spacing.sm,
    paddingBottom: Math.max(insets.bottom, spacing.lg),
    backgroundColor: colors.raisedCard,
    transform: [{ translateY }],
  };

  return (
    <Animated.View style={[styles.panel, panelStyle]}>
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.summary}>
          {icon && <IconTile icon={icon} tone={tone} size={56} isRound />}
          <MessageHeading title={title} message={message} />
        </View>
        {children}
      </ScrollView>
      <View style={styles.actions}>{actions}</View>
    </Animated.View>
  );
}

function DialogOverlay({ title, onDismiss, ...panelProps }) {
  const { colors } = useAppTheme();
  useAndroidBack(onDismiss);
  useAnnouncement(title);

  return (
    <KeyboardAvoidingView
      role="dialog"
      aria-modal
      aria-label={title}
      behavior="padding"
      // VoiceOver's escape gesture reaches only native ancestors of its focus.
      collapsable={false}
      onAccessibilityEscape={onDismiss}
      style={[styles.overlay, { backgroundColor: colors.backdrop }]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onDismiss()}
        style={StyleSheet.absoluteFill}
      />
      <DialogPanel title={title} {...panelProps} />
      <DoubleTapBlocker />
    </KeyboardAvoidingView>
  );
}

/**
 * A modal panel at the bottom of the screen, within reach of one thumb. The
 * backdrop and Android's Back call `onDismiss`.
 */
export function Dialog({ isVisible, ...overlayProps }) {
  useDialogRegistration(isVisible);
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
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    overflow: 'hidden',
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
  },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xl },
  summary: { alignItems: 'center', gap: spacing.md },
  actions: { gap: 10, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
