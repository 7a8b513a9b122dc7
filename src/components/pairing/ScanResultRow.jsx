import { StyleSheet, View } from 'react-native';
import { sizes } from '../../config/theme';
import { getSignalLevel } from '../../domain/scanResults';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';

const SIGNALS = {
  strong: { icon: 'signal-cellular-3', label: 'Strong' },
  good: { icon: 'signal-cellular-2', label: 'Good' },
  weak: { icon: 'signal-cellular-1', label: 'Weak' },
  lost: { icon: 'signal-off', label: 'Lost' },
};

export function ScanResultRow({ result, isUnsupported, onPress }) {
  const { name, serial, rssi, isInRange } = result;
  const signal = SIGNALS[isInRange ? getSignalLevel(rssi) : 'lost'];
  const isAvailable = isInRange && !isUnsupported;
  const status = isUnsupported
    ? 'Unsupported adapter'
    : `${signal.label} signal`;

  return (
    <ListCard>
      <ListRow
        aria-label={`${name}, ${serial}, ${status}`}
        icon="ev-plug-ccs2"
        iconTone={isAvailable ? 'info' : 'neutral'}
        title={name}
        titleColor={isAvailable ? 'text' : 'textSecondary'}
        subtitle={serial}
        isDisabled={!isAvailable}
        onPress={onPress}
        badge={isUnsupported && <Badge label={status} tone="error" />}
        trailing={
          !isUnsupported && (
            <View style={styles.signal}>
              <Icon
                name={signal.icon}
                size={20}
                color={isInRange ? 'primary' : 'textSecondary'}
              />
              <AppText
                variant="label"
                color="textSecondary"
                maxFontSizeMultiplier={1.2}
              >
                {signal.label}
              </AppText>
            </View>
          )
        }
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  // A fixed width, so that a new signal level never rewraps the row.
  signal: { alignItems: 'center', width: sizes.button },
});
