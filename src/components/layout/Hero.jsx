import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { IsOnHeroContext, useAppTheme } from '../../hooks/useAppTheme';

/** The navy area at the top of a screen. Its children get `heroColors`. */
export function Hero({ style, children }) {
  const { colors } = useAppTheme();
  const discFill = { backgroundColor: colors.heroDisc };
  return (
    <View style={[styles.hero, { backgroundColor: colors.hero }, style]}>
      <View style={[styles.disc, styles.topDisc, discFill]} />
      <View style={[styles.disc, styles.bottomDisc, discFill]} />

      <IsOnHeroContext value={true}>{children}</IsOnHeroContext>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
    overflow: 'hidden',
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
  },
  disc: { position: 'absolute', borderRadius: radii.round },
  topDisc: { top: -100, right: -80, width: 230, height: 230 },
  bottomDisc: { bottom: -80, left: -70, width: 170, height: 170 },
});
