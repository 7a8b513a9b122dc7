import { Animated, StyleSheet, View } from 'react-native';
import { radii } from '../../config/theme';
import { useAnimatedTarget } from '../../hooks/useAnimatedTarget';
import { useAppTheme } from '../../hooks/useAppTheme';
import { ListRow } from './ListRow';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

function SwitchIndicator({ isOn, isDisabled }) {
  const { colors } = useAppTheme();
  const translateX = useAnimatedTarget(isOn ? THUMB_TRAVEL : 0);
  const trackColor = isOn ? colors.primary : colors.outline;
  const thumbColor = isOn ? colors.onPrimary : colors.switchThumb;
  return (
    <View
      style={[
        styles.track,
        { backgroundColor: trackColor },
        isDisabled && styles.disabled,
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: thumbColor, transform: [{ translateX }] },
        ]}
      />
    </View>
  );
}

/** A ListRow whose whole area toggles `value`. */
export function SwitchRow({
  title,
  subtitle,
  value,
  onValueChange,
  isDisabled,
  ...rowProps
}) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      title={title}
      subtitle={subtitle}
      isDisabled={isDisabled}
      isRepeatable
      onPress={() => onValueChange(!value)}
      trailing={<SwitchIndicator isOn={value} isDisabled={isDisabled} />}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.round,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.round },
  disabled: { opacity: 0.4 },
});
