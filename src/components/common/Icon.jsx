import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useAppTheme } from '../../hooks/useAppTheme';

/** A decorative Material Design icon. `color` is the name of a color token. */
export function Icon({ name, size = 22, color = 'text', style }) {
  const { colors } = useAppTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
