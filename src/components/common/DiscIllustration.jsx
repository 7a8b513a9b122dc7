import { StyleSheet, View } from 'react-native';
import { radii, tones } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { IconTile } from './IconTile';

const CENTER_SCALE = 0.45;
const CENTER_TONES = {
  info: 'primary',
  success: 'accent',
  warning: 'caution',
  error: 'danger',
};

/** @param tone `info`, `success`, `warning` or `error`. */
export function DiscIllustration({ icon, tone = 'info' }) {
  const { colors } = useAppTheme();
  const size = useIsShortScreen() ? 112 : 160;
  const fill = { backgroundColor: colors[tones[tone].fill] };
  return (
    <View style={[styles.illustration, { width: size, height: size }]}>
      <View style={[styles.disc, styles.outerDisc, fill]} />
      <View style={[styles.disc, styles.innerDisc, fill]} />
      <IconTile
        icon={icon}
        tone={CENTER_TONES[tone]}
        size={size * CENTER_SCALE}
        isRound
      />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { position: 'absolute', borderRadius: radii.round },
  outerDisc: { width: '100%', height: '100%', opacity: 0.42 },
  innerDisc: { width: '72%', height: '72%' },
});
