import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';
import { ScalePressable } from './ScalePressable';

const TRACK_PADDING = 3;
// Keeps the segments in one row on a phone of regular width.
const MAX_FONT_SCALE = 1.35;

/**
 * @param options `[{value, label}]`
 * @param isCompact Sizes the control to its labels.
 */
export function SegmentedControl({
  label,
  options,
  value,
  onValueChange,
  isCompact,
  isDisabled,
  style,
}) {
  const { colors } = useAppTheme();
  const selectedFill = isDisabled ? colors.textSecondary : colors.primary;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.chip }, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <ScalePressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={TRACK_PADDING}
            isDisabled={isDisabled}
            isRepeatable
            onPress={() => onValueChange(option.value)}
            style={[
              styles.segment,
              !isCompact && styles.expanded,
              isSelected && { backgroundColor: selectedFill },
            ]}
          >
            <AppText
              weight="semiBold"
              color={isSelected ? 'onPrimary' : 'text'}
              isCentered
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: sizes.button / 2,
  },
  segment: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: 40,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  // Unlike CSS, Yoga also stretches the track over all the available width.
  expanded: { flexGrow: 1 },
  label: { fontSize: 14 },
});
