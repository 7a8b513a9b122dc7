import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useServices } from '../../hooks/useServices';
import { computeBoundingCorners, convertToLatLng } from './mapCoordinates';
import { SitePin } from './SitePin';

// Room for half a pin on each side, and for the buttons at the top.
const EDGE_PADDING = { top: 80, right: 60, bottom: 40, left: 60 };

/**
 * The map with one pin for each of `groups`. It fits them into view when it
 * opens, when one is added, and whenever `fitRequestCount` changes.
 *
 * @param insets `{top, bottom}`: the heights that the status bar and the card
 *   cover. The map keeps its center and its legal notice out of them.
 * @param onSelect Receives a site id, or null for a tap beside the pins.
 */
export function SitesMap({
  groups,
  selectedSite,
  insets,
  fitRequestCount,
  onSelect,
}) {
  const { MapView } = useServices().map;
  const { isDark } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  const map = useRef(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const [hasLayout, setHasLayout] = useState(false);
  // Android ignores camera commands before the first, and throws before the second.
  const canMoveCamera = isMapReady && hasLayout;

  const fitSites = useEffectEvent(() => {
    const corners = computeBoundingCorners(groups.map(({ site }) => site));
    map.current.fitToCoordinates(corners, {
      edgePadding: EDGE_PADDING,
      animated: fitRequestCount > 0 && !isMotionReduced,
    });
  });

  useEffect(() => {
    if (canMoveCamera) {
      fitSites();
    }
  }, [canMoveCamera, groups.length, fitRequestCount]);

  useEffect(() => {
    if (canMoveCamera && selectedSite) {
      const camera = { center: convertToLatLng(selectedSite) };
      if (isMotionReduced) {
        map.current.setCamera(camera);
      } else {
        map.current.animateCamera(camera);
      }
    }
  }, [canMoveCamera, selectedSite, insets.bottom, isMotionReduced]);

  function handleMapPress({ nativeEvent }) {
    if (nativeEvent.action !== 'marker-press') {
      onSelect(null);
    }
  }

  return (
    <MapView
      ref={map}
      mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
      mapPadding={{ ...insets, left: 0, right: 0 }}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      onMapReady={() => setIsMapReady(true)}
      onLayout={() => setHasLayout(true)}
      onPress={handleMapPress}
      style={StyleSheet.absoluteFill}
    >
      {groups.map(({ site, peakPowerKw }) => (
        <SitePin
          key={site.id}
          site={site}
          peakPowerKw={peakPowerKw}
          isSelected={site.id === selectedSite?.id}
          onSelect={onSelect}
        />
      ))}
    </MapView>
  );
}
