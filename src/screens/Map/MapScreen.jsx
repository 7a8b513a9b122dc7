import { useLayoutEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { MessageState } from '../../components/common/MessageState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useIsInTab } from '../../hooks/useIsInTab';
import { useServices } from '../../hooks/useServices';
import {
  selectVisitedSites,
  selectVisitGroups,
} from '../../store/selectors/historySelectors';
import { selectHistoryStatus } from '../../store/slices/historySlice';
import { selectLocationPermission } from '../../store/slices/locationSlice';
import { HistoryLoadState } from '../History/HistoryLoadState';
import { ChargerListView } from './ChargerListView';
import { ChargerMapView } from './ChargerMapView';
import { LOCATION_REASON, LocationButton } from './LocationButton';
import { RenameSiteDialog } from './RenameSiteDialog';

const EMPTY_MESSAGE =
  'Each charger you use gets a pin, with your visits and its peak power.';

function EmptyMapView({ onBack }) {
  const status = useSelector(selectHistoryStatus);
  const isGranted = useSelector(selectLocationPermission) === 'granted';
  const isLoaded = status === 'loaded';
  return (
    <Screen
      header={<ScreenHeader title="Chargers" isLarge onBack={onBack} />}
      footer={isLoaded && !isGranted && <LocationButton />}
    >
      {isLoaded ? (
        <MessageState
          icon="map-marker-radius"
          title="No chargers yet"
          message={isGranted ? EMPTY_MESSAGE : LOCATION_REASON}
        />
      ) : (
        <HistoryLoadState status={status} />
      )}
    </Screen>
  );
}

export function MapScreen({ navigation }) {
  const { config } = useServices();
  const hasVisits = useSelector(selectVisitGroups).length > 0;
  const hasPins = useSelector(selectVisitedSites).length > 0;
  const [isListChosen, setIsListChosen] = useState(false);
  const [siteToRename, setSiteToRename] = useState(null);
  const onBack = useIsInTab() ? null : navigation.goBack;
  const canShowMap = hasPins && config.isMapAvailable;
  const isMapVisible = canShowMap && !isListChosen;

  useLayoutEffect(() => {
    navigation.setOptions({ isFullBleed: isMapVisible });
  }, [navigation, isMapVisible]);

  if (!hasVisits) {
    return <EmptyMapView onBack={onBack} />;
  }
  return (
    <>
      {isMapVisible ? (
        <ChargerMapView
          onBack={onBack}
          onRename={setSiteToRename}
          onShowList={() => setIsListChosen(true)}
        />
      ) : (
        <ChargerListView
          hasPins={hasPins}
          onBack={onBack}
          onRename={setSiteToRename}
          onShowMap={canShowMap ? () => setIsListChosen(false) : null}
        />
      )}
      {siteToRename && (
        <RenameSiteDialog
          site={siteToRename}
          onClose={() => setSiteToRename(null)}
        />
      )}
    </>
  );
}
