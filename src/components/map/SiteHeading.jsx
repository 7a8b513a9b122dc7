import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { formatSiteName } from '../../domain/history/chargerSites';
import { formatPower } from '../../utils/formatReadings';
import {
  formatCount,
  joinDetails,
  preventWrapping,
} from '../../utils/formatText';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';

/** @param group From `groupVisitsBySite`. `onRename` receives its site. */
export function SiteHeading({
  group: { site, visits, peakPowerKw },
  onRename,
}) {
  const name = formatSiteName(site);
  return (
    <View style={styles.heading}>
      <IconTile icon={site ? 'ev-station' : 'map-marker-off-outline'} />
      <View style={styles.text}>
        <AppText
          role="heading"
          variant="title"
          weight="semiBold"
          maxFontSizeMultiplier={1.4}
        >
          {name}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {joinDetails(
            formatCount(visits.length, 'visit'),
            preventWrapping(`peak ${formatPower(peakPowerKw)}`),
          )}
        </AppText>
      </View>
      {site && (
        <IconButton
          icon="pencil-outline"
          label={`Rename ${name}`}
          onPress={() => onRename(site)}
          style={styles.renameButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  text: { flex: 1 },
  renameButton: { marginHorizontal: -10 },
});
