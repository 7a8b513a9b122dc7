import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../config/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

// The header is often pinned, so it must leave room for the content.
const MAX_FONT_SCALE = 1.5;

/**
 * @param isLarge For the title of a tab.
 * @param trailing A badge or a button; it wraps below when space is short.
 */
export function ScreenHeader({ title, subtitle, isLarge, onBack, trailing }) {
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon="arrow-left"
          label="Back"
          onPress={onBack}
          style={styles.backButton}
        />
      )}
      <View style={styles.content}>
        <View style={styles.text}>
          {Boolean(title) && (
            <AppText
              role="heading"
              variant={isLarge ? 'display' : 'title'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {title}
            </AppText>
          )}
          {Boolean(subtitle) && (
            <AppText
              variant="label"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget + 2 * spacing.xs,
    padding: spacing.xs,
  },
  backButton: { marginLeft: -14, marginRight: 2 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  text: { maxWidth: '100%' },
});
