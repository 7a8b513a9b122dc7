import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SiteHeading } from '../../components/map/SiteHeading';
import { VisitRow } from '../../components/map/VisitRow';
import { radii, spacing } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useOpenSession } from '../../hooks/useOpenSession';
import { selectVisitGroups } from '../../store/selectors/historySelectors';
import { selectLocationPermission } from '../../store/slices/locationSlice';
import { LOCATION_REASON, LocationButton } from './LocationButton';

/** One row per heading and per visit, so that a long card is virtualized too. */
function listRows(groups) {
  return groups.flatMap(group => [
    { key: `site/${group.site?.id}`, group },
    ...group.visits.map((session, index) => ({
      key: session.key,
      session,
      isLast: index === group.visits.length - 1,
    })),
  ]);
}

function NoLocationsNotice() {
  const isGranted = useSelector(selectLocationPermission) === 'granted';
  return (
    <Notice
      icon="map-marker-outline"
      title="No places to put on a map yet"
      message={
        isGranted
          ? 'Open Voltspan while you charge, and that charger gets a pin.'
          : LOCATION_REASON
      }
    >
      {!isGranted && <LocationButton isCompact />}
    </Notice>
  );
}

/** Every visit by charger. `onShowMap` is null when there is no map to show. */
export function ChargerListView({ hasPins, onBack, onRename, onShowMap }) {
  const { colors } = useAppTheme();
  const nowMs = useCurrentTime();
  const openSession = useOpenSession();
  const groups = useSelector(selectVisitGroups);
  const rows = useMemo(() => listRows(groups), [groups]);

  function renderRow({ item: { group, session, isLast } }) {
    return (
      <View
        style={[
          styles.row,
          group && styles.firstRow,
          isLast && styles.lastRow,
          { backgroundColor: colors.card },
        ]}
      >
        {group && <SiteHeading group={group} onRename={onRename} />}
        {session && (
          <VisitRow session={session} nowMs={nowMs} onPress={openSession} />
        )}
        {session && !isLast && <Divider bold />}
      </View>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Chargers"
          isLarge
          onBack={onBack}
          trailing={
            onShowMap && (
              <Button
                label="Show map"
                icon="map-outline"
                variant="tonal"
                isCompact
                onPress={onShowMap}
              />
            )
          }
        />
      }
      list={{ data: rows, renderItem: renderRow }}
      contentStyle={styles.content}
    >
      {!hasPins && <NoLocationsNotice />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingBottom: 0 },
  row: { marginHorizontal: spacing.lg, paddingHorizontal: spacing.lg },
  firstRow: {
    marginTop: spacing.md,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
