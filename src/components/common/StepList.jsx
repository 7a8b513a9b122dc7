import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

const STATUS_STYLES = {
  done: { icon: 'check-circle', color: 'success', spokenStatus: 'done' },
  active: {
    icon: 'progress-clock',
    color: 'powerLine',
    weight: 'semiBold',
    spokenStatus: 'in progress',
  },
  pending: {
    icon: 'circle-outline',
    color: 'textSecondary',
    spokenStatus: 'not started',
  },
  unknown: {
    icon: 'help-circle-outline',
    color: 'textSecondary',
    weight: 'semiBold',
    spokenStatus: 'outcome unknown',
  },
  failed: {
    icon: 'alert-circle',
    color: 'error',
    weight: 'semiBold',
    spokenStatus: 'failed',
  },
};

function Step({ label, detail, status, icon }) {
  const statusStyle = STATUS_STYLES[status];
  const spokenText = [label, statusStyle.spokenStatus, detail]
    .filter(Boolean)
    .join(', ');
  return (
    <View
      accessible
      role="listitem"
      aria-label={spokenText}
      style={styles.step}
    >
      <Icon name={icon ?? statusStyle.icon} color={statusStyle.color} />
      <View style={styles.text}>
        <AppText weight={statusStyle.weight}>{label}</AppText>
        {Boolean(detail) && (
          <AppText variant="label" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

/**
 * @param steps `[{label, status, detail?, icon?}]`, where `status` is `done`,
 *   `active`, `pending`, `unknown` or `failed`.
 */
export function StepList({ steps }) {
  return (
    <Card role="list" style={styles.list}>
      {steps.map(step => (
        <Step key={step.label} {...step} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
