import { useIsFocused } from '@react-navigation/native';
import { sum } from 'd3-array';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { FocusedStatusBar } from '../../components/layout/FocusedStatusBar';
import { SitesMap } from '../../components/map/SitesMap';
import { SiteVisits } from '../../components/map/SiteVisits';
import { radii, shadows, spacing } from '../../config/theme';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useIsInTab } from '../../hooks/useIsInTab';
import { useOpenSession } from '../../hooks/useOpenSession';
import { selectVisitedSites } from '../../store/selectors/historySelectors';
import { formatCount, joinDetails } from '../../utils/formatText';

// Clears the tab bar's corners and its raised disc.
const CARD_MARGIN = radii.tabBar + 30;
const OVERVIEW_CARD_HEIGHT = 68;

function FloatingButton({ style, ...buttonProps }) {
  const { colors } = useAppTheme();
  const top = useSafeAreaInsets().top + spacing.sm;
  return (
    <IconButton
      {...buttonProps}
      style={[
        styles.button,
        { top, backgroundColor: colors.raisedCard },
        style,
      ]}
    />
  );
}

function SitesOverview({ groups, onShowList }) {
  const visitCount = sum(groups, ({ visits }) => visits.length);
  return (
    <ListRow
      title={joinDetails(
        formatCount(groups.length, 'charger'),
        formatCount(visitCount, 'visit'),
      )}
      subtitle="Tap a pin to see its visits."
      badge={
        <Button
          label="List"
          icon="format-list-bulleted"
          variant="tonal"
          isCompact
          onPress={onShowList}
        />
      }
    />
  );
}

export function ChargerMapView({ onBack, onRename, onShowList }) {
  const { isDark } = useAppTheme();
  const insets = useSafeAreaInsets();
  const openSession = useOpenSession();
  const groups = useSelector(selectVisitedSites);
  const [selectedSiteId, setSelectedSiteId] = useState(null);
  const [fitRequestCount, setFitRequestCount] = useState(0);
  const [cardHeights, setCardHeights] = useState({
    overview: OVERVIEW_CARD_HEIGHT,
    visits: OVERVIEW_CARD_HEIGHT,
  });
  const selectedGroup = groups.find(({ site }) => site.id === selectedSiteId);
  // Each is remembered, so that fitting the pins need not wait for a new layout.
  const cardKind = selectedGroup ? 'visits' : 'overview';
  const cardBottom = useIsInTab()
    ? CARD_MARGIN
    : Math.max(insets.bottom, spacing.lg);

  const clearSelection = useCallback(() => setSelectedSiteId(null), []);
  useAndroidBack(useIsFocused() && selectedGroup ? clearSelection : null);

  function showAllSites() {
    clearSelection();
    setFitRequestCount(count => count + 1);
  }

  function handleCardLayout({ nativeEvent: { layout } }) {
    setCardHeights(heights => ({ ...heights, [cardKind]: layout.height }));
  }

  return (
    <View style={styles.screen}>
      <FocusedStatusBar />
      <SitesMap
        // Google Maps reads its color scheme only when it is created.
        key={isDark ? 'dark' : 'light'}
        groups={groups}
        selectedSite={selectedGroup?.site}
        insets={{ top: insets.top, bottom: cardBottom + cardHeights[cardKind] }}
        fitRequestCount={fitRequestCount}
        onSelect={setSelectedSiteId}
      />
      {onBack && (
        <FloatingButton
          icon="arrow-left"
          label="Back"
          onPress={onBack}
          style={styles.backButton}
        />
      )}
      <FloatingButton
        icon="fit-to-screen-outline"
        label="Show all chargers"
        onPress={showAllSites}
        style={styles.fitButton}
      />
      <Card
        isRaised
        onLayout={handleCardLayout}
        style={[styles.card, { bottom: cardBottom }]}
      >
        {selectedGroup ? (
          <SiteVisits
            key={selectedSiteId}
            group={selectedGroup}
            onRename={onRename}
            onOpenSession={openSession}
          />
        ) : (
          <SitesOverview groups={groups} onShowList={onShowList} />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  button: { position: 'absolute', boxShadow: shadows.raised },
  backButton: { left: spacing.lg },
  fitButton: { right: spacing.lg },
  card: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    maxHeight: '46%',
    paddingVertical: 0,
  },
});
