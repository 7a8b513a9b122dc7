import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ScalePressable } from '../common/ScalePressable';

// The ribbon is pinned and has one row.
const MAX_FONT_SCALE = 1.5;

export function SimulationRibbon({ onExit }) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.ribbon, { backgroundColor: colors.simulation }]}>
      <Icon name="flask-outline" size={20} color="onWarningFill" />
      <AppText
        role="heading"
        weight="bold"
        color="onWarningFill"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.title}
      >
        Simulation
      </AppText>
      <ScalePressable
        aria-label="Exit simulation"
        onPress={onExit}
        style={styles.exitButton}
      >
        <AppText
          weight="semiBold"
          color="onWarningFill"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          Exit
        </AppText>
        <Icon name="close" size={18} color="onWarningFill" />
      </ScalePressable>
    </View>
  );
}

const styles = StyleSheet.create({
  ribbon: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg + spacing.xs,
  },
  title: { flex: 1 },
  exitButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg + spacing.xs,
  },
});
