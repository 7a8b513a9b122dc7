import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useIsInTab } from '../../hooks/useIsInTab';
import { AccountSection } from '../Account/AccountSection';
import { AutoChargeSection } from '../AutoCharge/AutoChargeSection';
import { AppSection } from './AppSection';
import { AdapterSection } from './AdapterSection';

export function SettingsScreen({ navigation }) {
  const isInTab = useIsInTab();
  return (
    <Screen
      header={
        <ScreenHeader
          title="Settings"
          isLarge
          onBack={isInTab ? undefined : navigation.goBack}
        />
      }
    >
      <AccountSection />
      <AutoChargeSection />
      <AdapterSection />
      <AppSection />
    </Screen>
  );
}
