import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { formatSiteName } from '../../domain/history/chargerSites';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useServices } from '../../hooks/useServices';
import { formatWholePower } from '../../utils/formatReadings';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { convertToLatLng } from './mapCoordinates';

// Apple Maps centers a marker by default, and Google Maps does with this anchor.
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const VIEW_TRACKING_MS = 500;

const COLORS = { fill: 'raisedCard', icon: 'primary', text: 'primary' };
const SELECTED_COLORS = { fill: 'primary', icon: 'accent', text: 'onPrimary' };
const DARK_SELECTED_COLORS = { ...SELECTED_COLORS, icon: 'onPrimary' };

/**
 * Google Maps draws a marker from a bitmap, and `tracksViewChanges` redraws it
 * continuously. Returns true only for a moment after `appearanceKey` changes.
 */
function useViewTracking(appearanceKey) {
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    setIsTracking(true);
    const timeoutId = setTimeout(() => setIsTracking(false), VIEW_TRACKING_MS);
    return () => clearTimeout(timeoutId);
  }, [appearanceKey]);
  return isTracking;
}

/** `onSelect` receives the site's id. */
export const SitePin = memo(function SitePin({
  site,
  peakPowerKw,
  isSelected,
  onSelect,
}) {
  const { Marker } = useServices().map;
  const { colors, isDark } = useAppTheme();
  const label = formatWholePower(peakPowerKw);
  const isTracking = useViewTracking(`${label}/${isSelected}`);
  const selectedColors = isDark ? DARK_SELECTED_COLORS : SELECTED_COLORS;
  const { fill, icon, text } = isSelected ? selectedColors : COLORS;
  // A shadow does not show on a dark map.
  const border = isDark ? 'outline' : fill;

  return (
    <Marker
      accessibilityLabel={`${formatSiteName(site)}, peak ${label}`}
      coordinate={convertToLatLng(site)}
      anchor={CENTER_ANCHOR}
      zIndex={isSelected ? 1 : 0}
      tracksViewChanges={isTracking}
      stopPropagation
      onPress={() => onSelect(site.id)}
    >
      <View collapsable={false} style={styles.bounds}>
        <View
          style={[
            styles.pin,
            { backgroundColor: colors[fill], borderColor: colors[border] },
          ]}
        >
          <Icon name="lightning-bolt" size={16} color={icon} />
          <AppText
            variant="label"
            weight="semiBold"
            color={text}
            maxFontSizeMultiplier={1.3}
            numberOfLines={1}
          >
            {label}
          </AppText>
        </View>
      </View>
    </Marker>
  );
});

const styles = StyleSheet.create({
  // The bitmap ends at these bounds, so they include the shadow.
  bounds: { padding: spacing.sm },
  pin: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingLeft: 9,
    paddingRight: spacing.md,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: radii.round,
    boxShadow: '0 2px 6px rgba(0, 16, 61, 0.24)',
  },
});
