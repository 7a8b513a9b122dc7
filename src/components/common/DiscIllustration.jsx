import { StyleSheet, View } from 'react-native';
import { radii, tones } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { IconTile } from './IconTile';

const CENTER_TONES = {
  info: 'primary',
  success: 'accent',
  warning: 'caution',
  error: 'danger',
};

/** @param tone `info`, `success`, `warning` or `error`. */
export function DiscIllustration({ icon, tone = 'info' }) {
  const { colors } = useAppTheme();
  const fill = { backgroundColor: colors[tones[tone].fill] };
  return (
    <View style={styles.illustration}>
      <View style={[styles.disc, styles.outerDisc, fill]} />
      <View style={[styles.disc, styles.innerDisc, fill]} />
      <IconTile icon={icon} tone={CENTER_TONES[tone]} size={72} isRound />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 160,
    height: 160,
  },
  disc: { position: 'absolute', borderRadius: radii.round },
  outerDisc: { width: 160, height: 160, opacity: 0.42 },
  innerDisc: { width: 116, height: 116 },
});
