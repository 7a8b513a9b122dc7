import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Section } from '../../components/layout/Section';
import { ROUTES } from '../../config/routeNames';
import { MyReportsRow } from '../Reports/MyReportsRow';

export function AppSection() {
  const navigation = useNavigation();
  return (
    <Section title="App">
      <ListCard>
        <ListRow
          icon="bell-outline"
          title="Notifications"
          subtitle="Auto-connect and lock screen"
          aria-label="Notifications"
          onPress={() => navigation.navigate(ROUTES.notifications)}
        />
        <ListRow
          icon="shield-lock-outline"
          title="Privacy"
          subtitle="Diagnostics and your data"
          aria-label="Privacy"
          onPress={() => navigation.navigate(ROUTES.privacy)}
        />
        <MyReportsRow />
        <ListRow
          icon="information-outline"
          title="About"
          subtitle="Version and credits"
          aria-label="About"
          onPress={() => navigation.navigate(ROUTES.about)}
        />
      </ListCard>
    </Section>
  );
}
