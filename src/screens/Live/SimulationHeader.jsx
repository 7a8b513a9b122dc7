import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { PhaseBadge } from '../../components/live/PhaseBadge';
import { spacing } from '../../config/theme';
import { selectSimulationSpeed } from '../../store/slices/sessionSlice';
import { setSimulationSpeed } from '../../store/thunks/simulationThunks';

const SPEED_OPTIONS = [
  { value: 1, label: '1×' },
  { value: 10, label: '10×' },
];

export function SimulationHeader({ phase }) {
  const dispatch = useDispatch();
  const speed = useSelector(selectSimulationSpeed);
  return (
    <View style={styles.header}>
      {phase !== 'ended' && (
        <SegmentedControl
          label="Simulation speed"
          options={SPEED_OPTIONS}
          value={speed}
          isCompact
          onValueChange={value => dispatch(setSimulationSpeed(value))}
          style={styles.speedControl}
        />
      )}
      <PhaseBadge phase={phase} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingTop: spacing.md,
  },
  speedControl: { marginRight: 'auto' },
});
