import { StyleSheet, View } from 'react-native';
import { radii, sizes, tones } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon } from './Icon';

const CORNER_RATIO = radii.tile / sizes.touchTarget;

export function IconTile({
  icon,
  tone = 'info',
  size = sizes.touchTarget,
  isRound,
}) {
  const { colors } = useAppTheme();
  const { fill, content } = tones[tone];
  const borderRadius = isRound ? radii.round : size * CORNER_RATIO;
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius,
          backgroundColor: colors[fill],
        },
      ]}
    >
      <Icon name={icon} size={size / 2} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
