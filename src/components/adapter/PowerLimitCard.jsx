import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../config/theme';
import {
  clampPowerLimit,
  MAX_POWER_LIMIT_KW,
  MIN_POWER_LIMIT_KW,
  POWER_LIMIT_STEP_KW,
} from '../../domain/adapterSettings';
import { useAppTheme } from '../../hooks/useAppTheme';
import { formatWholePower } from '../../utils/formatReadings';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';

export function PowerLimitCard({ limitKw, maxPowerKw, isDisabled, onChange }) {
  const { colors } = useAppTheme();
  const upperLimitKw = clampPowerLimit(MAX_POWER_LIMIT_KW, maxPowerKw);
  const isAtUpperLimit = limitKw >= upperLimitKw;

  function changeLimit(requestedKw) {
    onChange(clampPowerLimit(requestedKw, maxPowerKw));
  }

  return (
    <Card>
      <View style={styles.heading}>
        <AppText weight="semiBold">Power limit</AppText>
        <AppText variant="headline" isTabular>
          {formatWholePower(limitKw)}
        </AppText>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="minus"
          label="Lower the power limit"
          isFilled
          isRepeatable
          isDisabled={isDisabled || limitKw <= MIN_POWER_LIMIT_KW}
          onPress={() => changeLimit(limitKw - POWER_LIMIT_STEP_KW)}
        />
        <Slider
          accessible
          role="slider"
          aria-label="Power limit"
          aria-valuemin={MIN_POWER_LIMIT_KW}
          aria-valuemax={upperLimitKw}
          aria-valuenow={limitKw}
          aria-valuetext={formatWholePower(limitKw)}
          value={limitKw}
          minimumValue={MIN_POWER_LIMIT_KW}
          maximumValue={MAX_POWER_LIMIT_KW}
          upperLimit={upperLimitKw}
          step={POWER_LIMIT_STEP_KW}
          disabled={isDisabled}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.divider}
          thumbTintColor={colors.primary}
          onValueChange={changeLimit}
          style={styles.slider}
        />
        <IconButton
          icon="plus"
          label="Raise the power limit"
          isFilled
          isRepeatable
          isDisabled={isDisabled || isAtUpperLimit}
          onPress={() => changeLimit(limitKw + POWER_LIMIT_STEP_KW)}
        />
      </View>
      <AppText variant="label" color="textSecondary">
        {isAtUpperLimit
          ? 'That’s the highest limit for this adapter.'
          : `This adapter supports up to ${formatWholePower(maxPowerKw)}.`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  slider: { flex: 1, height: sizes.touchTarget },
});
