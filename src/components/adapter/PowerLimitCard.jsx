import Slider from '@react-native-community/slider';
import { useState } from 'react';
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
  // Changing the slider's `value` during a drag makes its thumb jitter, so a
  // drag is committed when it ends. Null outside a drag.
  const [draggedKw, setDraggedKw] = useState(null);
  const displayedKw = draggedKw ?? limitKw;
  const upperLimitKw = clampPowerLimit(MAX_POWER_LIMIT_KW, maxPowerKw);
  const isAtUpperLimit = displayedKw >= upperLimitKw;

  function commitLimit(requestedKw) {
    setDraggedKw(null);
    onChange(clampPowerLimit(requestedKw, maxPowerKw));
  }

  // A screen reader changes the value without a drag.
  function handleValueChange(requestedKw) {
    if (draggedKw === null) {
      commitLimit(requestedKw);
    } else {
      setDraggedKw(clampPowerLimit(requestedKw, maxPowerKw));
    }
  }

  return (
    <Card>
      <View style={styles.heading}>
        <AppText weight="semiBold">Power limit</AppText>
        <AppText variant="headline" isTabular>
          {formatWholePower(displayedKw)}
        </AppText>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="minus"
          label="Lower the power limit"
          isFilled
          isRepeatable
          isDisabled={isDisabled || displayedKw <= MIN_POWER_LIMIT_KW}
          onPress={() => commitLimit(limitKw - POWER_LIMIT_STEP_KW)}
        />
        <Slider
          accessible
          role="slider"
          aria-label="Power limit"
          aria-valuemin={MIN_POWER_LIMIT_KW}
          aria-valuemax={upperLimitKw}
          aria-valuenow={displayedKw}
          aria-valuetext={formatWholePower(displayedKw)}
          value={limitKw}
          minimumValue={MIN_POWER_LIMIT_KW}
          maximumValue={MAX_POWER_LIMIT_KW}
          upperLimit={upperLimitKw}
          step={POWER_LIMIT_STEP_KW}
          disabled={isDisabled}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.divider}
          thumbTintColor={colors.primary}
          onSlidingStart={() => setDraggedKw(limitKw)}
          onValueChange={handleValueChange}
          onSlidingComplete={commitLimit}
          style={styles.slider}
        />
        <IconButton
          icon="plus"
          label="Raise the power limit"
          isFilled
          isRepeatable
          isDisabled={isDisabled || isAtUpperLimit}
          onPress={() => commitLimit(limitKw + POWER_LIMIT_STEP_KW)}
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
