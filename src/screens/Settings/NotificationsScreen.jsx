import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { SwitchRow } from '../../components/common/SwitchRow';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Section } from '../../components/layout/Section';
import { STORAGE_FULL_MESSAGE } from '../../config/commonTexts';
import { useNotificationAccess } from '../../hooks/useNotificationAccess';
import { useServices } from '../../hooks/useServices';
import { selectPreferences } from '../../store/slices/preferencesSlice';
import { updatePreferences } from '../../store/thunks/preferencesThunks';

const DISPLAY_SETTING_TEXTS = {
  ios: {
    title: 'Live Activities',
    allowed: 'Battery, power, time left and Stop stay on your lock screen.',
    restricted: 'Turn on to see live values on your lock screen.',
  },
  android: {
    title: 'Unrestricted battery use',
    allowed: 'Your lock screen stays live without opening the app.',
    restricted: 'Turn on for a live lock screen without opening the app.',
  },
};

function StateBadge({ isOn }) {
  return (
    <Badge label={isOn ? 'On' : 'Off'} tone={isOn ? 'success' : 'warning'} />
  );
}

function AutoConnectSection() {
  const dispatch = useDispatch();
  const { autoConnect } = useSelector(selectPreferences);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  async function saveAutoConnect(value) {
    const isSaved = await dispatch(updatePreferences({ autoConnect: value }));
    setHasSaveFailed(!isSaved);
  }

  return (
    <>
      <ListCard>
        <SwitchRow
          icon="power-plug-outline"
          title="Auto-connect on plug-in"
          subtitle="Connects and notifies you, even from your pocket."
          value={autoConnect}
          onValueChange={saveAutoConnect}
        />
      </ListCard>
      {hasSaveFailed && (
        <Notice
          tone="error"
          title="Couldn’t save the change"
          message={STORAGE_FULL_MESSAGE}
        />
      )}
    </>
  );
}

export function NotificationsScreen({ navigation }) {
  const { device, permissions } = useServices();
  const { permissionStatus, isDisplayRestricted, requestPermission } =
    useNotificationAccess();
  const displayTexts = DISPLAY_SETTING_TEXTS[device.platform];
  const isGranted = permissionStatus === 'granted';
  const isLoaded = isDisplayRestricted !== null;

  const action =
    permissionStatus === 'requestable' ? (
      <Button label="Allow notifications" onPress={requestPermission} />
    ) : (
      <Button
        label="Open settings"
        variant={isGranted ? 'outline' : 'primary'}
        onPress={permissions.openSystemSettings}
      />
    );

  return (
    <Screen
      header={<ScreenHeader title="Notifications" onBack={navigation.goBack} />}
      footer={isLoaded && action}
    >
      {isLoaded && !isGranted && (
        <Notice
          tone="warning"
          icon="bell-off-outline"
          title="Notifications are off"
          message="You won’t be told when the adapter connects or when charging stops early."
        />
      )}
      <AutoConnectSection />
      {isLoaded && (
        <Section title="Set on your phone">
          <ListCard>
            <ListRow
              icon="bell-outline"
              title="Alerts"
              subtitle="When you plug in, when charging ends, and when Stop didn’t work."
              trailing={<StateBadge isOn={isGranted} />}
            />
            <ListRow
              icon="cellphone-lock"
              title={displayTexts.title}
              subtitle={
                isDisplayRestricted
                  ? displayTexts.restricted
                  : displayTexts.allowed
              }
              trailing={<StateBadge isOn={!isDisplayRestricted} />}
            />
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}
