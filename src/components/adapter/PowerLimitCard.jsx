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
import { AdjustableView } from '../common/AdjustableView';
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

  function stepLimit(direction) {
    if (!isDisabled) {
      changeLimit(limitKw + direction * POWER_LIMIT_STEP_KW);
    }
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
          onPress={() => stepLimit(-1)}
        />
        {/* Slider passes no aria-* prop on to the system. */}
        <AdjustableView
          label="Power limit"
          value={{
            min: MIN_POWER_LIMIT_KW,
            max: upperLimitKw,
            now: limitKw,
            text: formatWholePower(limitKw),
          }}
          aria-disabled={isDisabled}
          onStep={stepLimit}
          style={styles.sliderArea}
        >
          <View aria-hidden>
            <Slider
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
          </View>
        </AdjustableView>
        <IconButton
          icon="plus"
          label="Raise the power limit"
          isFilled
          isRepeatable
          isDisabled={isDisabled || isAtUpperLimit}
          onPress={() => stepLimit(1)}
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
  sliderArea: { flex: 1 },
  slider: { height: sizes.touchTarget },
});
