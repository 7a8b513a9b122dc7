import { StyleSheet } from 'react-native';
import { radii, sizes } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon } from './Icon';
import { ScalePressable } from './ScalePressable';

/** `label` is the name that a screen reader speaks. */
export function IconButton({
  icon,
  label,
  isFilled,
  isDisabled,
  style,
  ...pressableProps
}) {
  const { colors } = useAppTheme();
  return (
    <ScalePressable
      aria-label={label}
      isDisabled={isDisabled}
      {...pressableProps}
      style={[
        styles.button,
        isFilled && { backgroundColor: colors.chip },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={24} color={isFilled ? 'primary' : 'text'} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.round,
  },
  disabled: { opacity: 0.4 },
});
