import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const INSTRUCTION = 'Use the charger’s stop button.';
const TITLES = {
  unconfirmed: 'Couldn’t confirm the stop.',
  notConnected: 'Not connected, so Stop wasn’t sent.',
};
// The warning is pinned, so it must leave room for the readings.
const MAX_FONT_SCALE = 1.4;

/** Renders nothing unless `stopStatus` means that current may still flow. */
export function StopWarning({ stopStatus }) {
  const { colors } = useAppTheme();
  const title = TITLES[stopStatus];
  useAnnouncement(title && `${title} ${INSTRUCTION}`);

  if (!title) {
    return null;
  }
  return (
    <View
      accessible
      role="alert"
      style={[styles.warning, { backgroundColor: colors.warningFill }]}
    >
      <Icon name="alert" size={28} color="onWarningFill" />
      <View style={styles.text}>
        <AppText
          variant="button"
          color="onWarningFill"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        <AppText
          weight="medium"
          color="onWarningFill"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {INSTRUCTION}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  text: { flex: 1 },
});
