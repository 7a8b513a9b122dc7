import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../config/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { ScalePressable } from './ScalePressable';

/**
 * @param badge An element after the text; it wraps below when space is short.
 * @param trailing An element at the end. With `onPress` and no `badge`, it
 *   defaults to a chevron; null removes that.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  iconTone,
  titleColor,
  badge,
  trailing,
  onPress,
  ...containerProps
}) {
  const Container = onPress ? ScalePressable : View;
  const hasChevron = Boolean(onPress) && !badge && trailing === undefined;

  return (
    <Container {...containerProps} onPress={onPress} style={styles.row}>
      {icon && <IconTile icon={icon} tone={iconTone} />}
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText weight="semiBold" color={titleColor}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="label" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {badge}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  text: { flexGrow: 1, maxWidth: '100%' },
});
