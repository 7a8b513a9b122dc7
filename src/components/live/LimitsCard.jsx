import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { spacing } from '../../config/theme';
import { formatLimits } from '../../utils/formatReadings';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { KeyValueRow } from '../common/KeyValueRow';

export function LimitsCard({ limits, isStale }) {
  const { carMaxV, carMaxA, chargerMaxV, chargerMaxA } = limits;
  return (
    <Card style={styles.card}>
      <AppText role="heading" weight="semiBold">
        Limits
      </AppText>
      <View>
        <KeyValueRow
          label="Car maximum"
          value={formatLimits(carMaxV, carMaxA)}
          isDimmed={isStale}
        />
        <Divider bold />
        <KeyValueRow
          label="Charger maximum"
          value={formatLimits(chargerMaxV, chargerMaxA)}
          isDimmed={isStale}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
});
