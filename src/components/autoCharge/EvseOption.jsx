import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, tones } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ScalePressable } from '../common/ScalePressable';

/** One outlet, with its label drawn like the sign on the charger. */
export function EvseOption({ evse, isSelected, onSelect }) {
  const { colors } = useAppTheme();
  const { label, chargerId, maxPowerKw } = evse;
  const signTone = isSelected ? tones.primary : tones.info;
  const borderColor = isSelected ? colors.primary : colors.card;

  return (
    <ScalePressable
      role="radio"
      aria-label={`Outlet ${label}`}
      aria-checked={isSelected}
      accessibilityHint={`Up to ${maxPowerKw} kW. ${chargerId}`}
      onPress={() => onSelect(evse)}
      style={[styles.option, { backgroundColor: colors.card, borderColor }]}
    >
      <View style={styles.content}>
        <View style={[styles.sign, { backgroundColor: colors[signTone.fill] }]}>
          <AppText variant="headline" color={signTone.content}>
            {label}
          </AppText>
        </View>
        <View style={styles.details}>
          <AppText weight="semiBold">Up to {maxPowerKw} kW</AppText>
          {Boolean(chargerId) && chargerId !== label && (
            <AppText variant="label" color="textSecondary">
              {chargerId}
            </AppText>
          )}
        </View>
      </View>
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? 'primary' : 'outline'}
      />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    borderWidth: 2,
    borderRadius: radii.card,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  sign: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 64,
    maxWidth: '100%',
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
  },
  details: { maxWidth: '100%' },
});
