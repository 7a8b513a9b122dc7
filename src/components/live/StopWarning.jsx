import { StyleSheet, View } from 'react-native';
import {
  STOP_INSTRUCTION,
  STOP_WARNING_TITLES,
} from '../../config/sessionTexts';
import { radii, spacing } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

// The warning is pinned, so it must leave room for the readings.
const MAX_FONT_SCALE = 1.4;

/** Renders nothing unless `stopStatus` means that current may still flow. */
export function StopWarning({ stopStatus }) {
  const { colors } = useAppTheme();
  const title = STOP_WARNING_TITLES[stopStatus];
  useAnnouncement(title && `${title} ${STOP_INSTRUCTION}`);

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
          {STOP_INSTRUCTION}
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
